import { useEffect } from 'react';
import type { DraftDocument } from '../../../redux/draft/draft';
import { refreshPreviewStatus } from '../../../redux/draft/upload-thunks';
import { useAppDispatch } from '../../../redux/hooks';

const POLL_DELAYS_MS = [500, 1500, 3000, 6000, 12_000, 35_000, 70_000];

/** A job makes the preview after the upload has been answered, and no event announces it for a draft. */
export function usePreviewPolling({ uploaded }: DraftDocument): void {
  const dispatch = useAppDispatch();

  useEffect(() => {
    if (uploaded?.previewStatus !== 'pending') {
      return;
    }
    const timers = POLL_DELAYS_MS.map(delay =>
      setTimeout(() => dispatch(refreshPreviewStatus(uploaded)), delay),
    );
    return () => timers.forEach(clearTimeout);
  }, [dispatch, uploaded]);
}
