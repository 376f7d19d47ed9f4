import type { OverviewPeriod } from './api';
import type { AppThunk } from './store';

/**
 * Downloads `url` into the share sheet, and rejects on any failure. It is not
 * a mutation, since RTK Query delays every tag invalidation while one is pending.
 */
const shareDownload =
  (url: string, name: string, mimeType: string): AppThunk<Promise<void>> =>
  async (_dispatch, _getState, { client, services }) => {
    const { data: uri, error } = await client.downloadFile({
      url,
      cacheFileName: name,
      bypassCache: true,
    });
    if (error) {
      throw error;
    }
    await services.share.shareFile({ uri, name, mimeType });
  };

export const shareUserData = () =>
  shareDownload('/me/export', 'readdress-data.zip', 'application/zip');

export const shareOverview = ({ days, timeZone }: OverviewPeriod) =>
  shareDownload(
    `/admin/overview.csv?days=${days}&timeZone=${encodeURIComponent(timeZone)}`,
    `readdress-overview-${days}-days.csv`,
    'text/csv',
  );
