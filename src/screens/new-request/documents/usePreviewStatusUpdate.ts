import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import { useGetDraftDocumentQuery } from '../../../redux/api';
import type { DraftDocument } from '../../../redux/draft/draft';
import { previewFinished } from '../../../redux/draft/draft-slice';
import { useAppDispatch } from '../../../redux/hooks';

/** Records a pending preview's outcome. It also fetches on mount, since `document_changed` can precede the upload's response. */
export function usePreviewStatusUpdate({ uploaded }: DraftDocument): void {
  const dispatch = useAppDispatch();
  const { currentData: document } = useGetDraftDocumentQuery(
    uploaded?.previewStatus === 'pending' ? uploaded.id : skipToken,
  );

  useEffect(() => {
    if (document && document.previewStatus !== 'pending') {
      dispatch(previewFinished(document));
    }
  }, [dispatch, document]);
}
