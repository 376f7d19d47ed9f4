import Share from 'react-native-share';
import type { ShareService } from './types';

export const nativeShare: ShareService = {
  async shareText({ subject, text }) {
    await Share.open({ subject, message: text, failOnCancel: false });
  },

  async shareFile({ uri, name, mimeType }) {
    await Share.open({
      url: uri,
      subject: name,
      type: mimeType,
      failOnCancel: false,
    });
  },
};
