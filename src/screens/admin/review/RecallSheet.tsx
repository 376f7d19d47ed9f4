import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BottomSheet,
  DiscardGuard,
  SubmitButton,
  TextField,
  Typography,
  useToast,
} from '../../../components';
import { useServerCall, useSignedInUser } from '../../../hooks';
import {
  useGetRequestForReviewQuery,
  useRecallRequestMutation,
} from '../../../redux/api';
import type { RequestDetail } from '../../../types/api';
import { findRecallEvent } from './review-state';
import { useAdminNote } from './useAdminNote';

interface RecallSheetProps {
  /** An approved request of the move. */
  requestId: string;
  referenceCode: string;
  visible: boolean;
  onClose: () => void;
}

/** Cancels a whole move. Stays mounted while it is closed, so that the note survives until the screen is left. */
export function RecallSheet({
  requestId,
  referenceCode,
  visible,
  onClose,
}: RecallSheetProps) {
  const { t } = useTranslation('admin');
  const showToast = useToast();
  const { id: adminId } = useSignedInUser();
  const { currentData: request } = useGetRequestForReviewQuery(requestId);
  const [recallRequest] = useRecallRequestMutation();
  const [note, setNote] = useState('');
  const { noteFieldProps, validateNote, hideNoteError } = useAdminNote(
    'recall',
    note,
  );
  const isCancelled = Boolean(request?.cancelledAt);

  const call = useServerCall<RequestDetail>({
    isApplied: isCancelled,
    isOpen: visible,
    onSuccess(latestRequest = request) {
      // The server also accepts a recall of a move that someone else has cancelled, and keeps no note.
      const isOwnRecall =
        latestRequest && findRecallEvent(latestRequest)?.actorId === adminId;
      showToast(t(isOwnRecall ? 'recall.done' : 'recall.alreadyCancelled'));
      onClose();
    },
  });
  const isEditable = !isCancelled || call.isRunning;

  function closeSheet() {
    hideNoteError();
    onClose();
  }

  async function submitRecall() {
    if (validateNote()) {
      await call.runCall(() => recallRequest({ id: requestId, note }));
    }
  }

  return (
    <>
      <BottomSheet
        visible={visible}
        isLocked={call.isRunning}
        onClose={closeSheet}
        title={t('recall.title', { referenceCode })}
        footer={
          isEditable && (
            <SubmitButton
              call={call}
              variant="danger"
              label={t('recall.confirm')}
              onPress={submitRecall}
            />
          )
        }
      >
        <Typography color="secondary">
          {t(isEditable ? 'recall.message' : 'recall.alreadyCancelled')}
        </Typography>
        {isEditable && (
          <TextField
            {...noteFieldProps}
            label={t('recall.note')}
            hint={t('recall.noteHint')}
            onChangeText={setNote}
          />
        )}
      </BottomSheet>
      <DiscardGuard
        hasUnsavedText={note.trim() !== '' && !isCancelled}
        isUnconfirmed={call.isUnconfirmed}
        message={t('recall.discard')}
      />
    </>
  );
}
