import type { OverviewPeriod } from './api';
import type { AppThunk } from './store';

/** Downloads the overview as CSV into the share sheet, and rejects on any failure. */
export const shareOverview =
  ({ days, timeZone }: OverviewPeriod): AppThunk<Promise<void>> =>
  async (_dispatch, _getState, { client, services }) => {
    const name = `readdress-overview-${days}-days.csv`;
    const { data: uri, error } = await client.downloadFile({
      url: `/admin/overview.csv?days=${days}&timeZone=${encodeURIComponent(timeZone)}`,
      cacheFileName: name,
      bypassCache: true,
    });
    if (error) {
      throw error;
    }
    await services.share.shareFile({ uri, name, mimeType: 'text/csv' });
  };
