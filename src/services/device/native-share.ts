import Share from 'react-native-share';
import type { Services } from '../services';

export const nativeShare: Services['share'] = {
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
