import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BottomSheet,
  DiscardGuard,
  FieldMessage,
  SubmitButton,
  TextField,
  Typography,
  useToast,
} from '../../../components';
import { useErrorText, useServerCall } from '../../../hooks';
import { useReleaseRequestMutation } from '../../../redux/api';
import {
  findFieldError,
  MAX_MESSAGE_LENGTH,
  userMessageSchema,
} from '../../../utils/schemas';

interface ReleaseSheetProps {
  requestId: string;
  visible: boolean;
  /** Whether the request is no longer assigned to this admin. */
  isApplied: boolean;
  hasUnsentRejection: boolean;
  /** Whether leaving the screen asks before it discards a note. */
  isGuarded: boolean;
  onClose: () => void;
  onReleased: () => void;
}

/** Stays mounted while it is closed, so that the note survives until the screen is left. */
export function ReleaseSheet({
  requestId,
  visible,
  isApplied,
  hasUnsentRejection,
  isGuarded,
  onClose,
  onReleased,
}: ReleaseSheetProps) {
  const { t } = useTranslation('admin');
  const showToast = useToast();
  const { getFieldErrorText } = useErrorText();
  const [note, setNote] = useState('');
  const noteErrorCode = findFieldError(userMessageSchema, note);
  const [releaseRequest] = useReleaseRequestMutation();
  const call = useServerCall({
    isApplied,
    isOpen: visible,
    onSuccess() {
      showToast(t('release.done'));
      onReleased();
    },
  });

  return (
    <>
      <BottomSheet
        visible={visible}
        isLocked={call.isRunning}
        onClose={onClose}
        title={t('release.title')}
        footer={
          <SubmitButton
            call={call}
            variant="secondary"
            icon={Undo2}
            label={t('release.action')}
            disabled={noteErrorCode !== undefined}
            onPress={() =>
              call.runCall(() => releaseRequest({ id: requestId, note }))
            }
          />
        }
      >
        <Typography color="secondary">{t('release.message')}</Typography>
        {hasUnsentRejection && (
          <FieldMessage
            tone="warning"
            message={t('release.rejectionDiscard')}
          />
        )}
        <TextField
          multiline
          optional
          label={t('release.note')}
          hint={t('release.noteHint')}
          value={note}
          characterLimit={MAX_MESSAGE_LENGTH}
          error={noteErrorCode && getFieldErrorText(noteErrorCode)}
          onChangeText={setNote}
        />
      </BottomSheet>
      {/* With an unsent rejection, RejectSheet's guard asks instead. */}
      <DiscardGuard
        hasUnsavedText={isGuarded && !hasUnsentRejection && note.trim() !== ''}
        isUnconfirmed={call.isUnconfirmed}
        message={t('reject.discard')}
      />
    </>
  );
}
