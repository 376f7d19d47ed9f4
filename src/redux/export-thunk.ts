import type { AppThunk } from './store';

const EXPORT_FILE_NAME = 'readdress-data.zip';

/**
 * Downloads the user's data into the share sheet, and rejects on any failure. It is not
 * a mutation, since RTK Query delays every tag invalidation while one is pending.
 */
export const shareUserData =
  (): AppThunk<Promise<void>> =>
  async (_dispatch, _getState, { client, services }) => {
    const { data: uri, error } = await client.downloadFile({
      url: '/me/export',
      cacheFileName: EXPORT_FILE_NAME,
      bypassCache: true,
    });
    if (error) {
      throw error;
    }
    await services.share.shareFile({
      uri,
      name: EXPORT_FILE_NAME,
      mimeType: 'application/zip',
    });
  };
