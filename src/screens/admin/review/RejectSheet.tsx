import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  BottomSheet,
  Checkbox,
  ChipGroup,
  DiscardGuard,
  SubmitButton,
  TextField,
} from '../../../components';
import { useServerCall } from '../../../hooks';
import { useLanguage, type Language } from '../../../i18n';
import { useRejectRequestMutation } from '../../../redux/api';
import type {
  ProofCheck,
  RejectReason,
  RequestDetail,
} from '../../../types/api';
import {
  commonNotes,
  reasonsByCommonNote,
  toggleCommonText,
  type CommonNote,
} from './common-notes';
import { useAdminNote } from './useAdminNote';

/** Returns a rejection note in `language` that names the differences of `check`, or '' if it has none. */
function useDifferenceNote(
  check: ProofCheck | undefined,
  language: Language,
): string {
  const { t } = useTranslation('proof');

  if (!check?.differences.length) {
    return '';
  }
  // The note is stored and emailed, so its values get no bidirectional isolates.
  const options = { lng: language, interpolation: { escapeValue: false } };
  const sentences = check.differences.map(({ typed, read }) =>
    t(typed ? 'rejectionNote.difference' : 'rejectionNote.omission', {
      ...options,
      typed,
      read,
    }),
  );
  return [...sentences, t('rejectionNote.instruction', options)].join(' ');
}

const OTHER_REASONS: RejectReason[] = [
  'invalid_document',
  'address_mismatch',
  'other',
];

interface RejectSheetProps {
  request: RequestDetail;
  visible: boolean;
  /** Whether `request` shows this admin's rejection. */
  isApplied: boolean;
  /** Whether leaving the screen asks before it discards the note. */
  isNoteGuarded: boolean;
  onClose: () => void;
  /** Gets '' for a note that is only the prefill, since discarding that loses nothing. */
  onNoteChange: (note: string) => void;
  onRejected: () => void;
}

/** Stays mounted while it is closed, so that the note survives until the screen is left. */
export function RejectSheet({
  request,
  visible,
  isApplied,
  isNoteGuarded,
  onClose,
  onNoteChange,
  onRejected,
}: RejectSheetProps) {
  const { t } = useTranslation('admin');
  const language = useLanguage();
  const [rejectRequest] = useRejectRequestMutation();
  const call = useServerCall({
    isApplied,
    isOpen: visible,
    onSuccess: onRejected,
  });
  const requesterLanguage = request.review?.requesterLocale ?? language;
  const prefilledNote = useDifferenceNote(
    request.review?.proofCheck,
    requesterLanguage,
  );
  const [editedNote, setEditedNote] = useState<string>();
  const [chosenReason, setChosenReason] = useState<RejectReason>();
  const note = editedNote ?? prefilledNote;
  const rejectReason =
    chosenReason ?? (prefilledNote ? 'address_mismatch' : 'other');
  const { noteFieldProps, validateNote, hideNoteError } = useAdminNote(
    'reject',
    note,
  );
  const needsMoreInfo = rejectReason === 'needs_more_info';
  const getCommonText = (key: CommonNote) =>
    t(`reject.commonNotes.${key}.text`, { lng: requesterLanguage });
  const selectedCommonNotes = commonNotes.filter(key =>
    note.includes(getCommonText(key)),
  );

  function changeNote(text: string) {
    setEditedNote(text);
    onNoteChange(text === prefilledNote ? '' : text);
    // The prefilled reason is dropped with the prefilled note.
    if (text === '' && chosenReason === undefined) {
      setChosenReason('other');
    }
  }

  function toggleCommonNote(key: CommonNote) {
    changeNote(toggleCommonText(note, getCommonText(key)));
    // A common note only suggests a reason, and never replaces one.
    if (rejectReason === 'other' && !selectedCommonNotes.includes(key)) {
      setChosenReason(reasonsByCommonNote[key]);
    }
  }

  function closeSheet() {
    hideNoteError();
    onClose();
  }

  async function submitRejection() {
    if (!validateNote()) {
      return;
    }
    await call.runCall(() =>
      rejectRequest({
        id: request.id,
        expectedVersion: request.version,
        note,
        rejectReason,
      }),
    );
  }

  return (
    <>
      <BottomSheet
        visible={visible}
        isLocked={call.isRunning}
        onClose={closeSheet}
        title={t('reject.title')}
        footer={
          <SubmitButton
            call={call}
            variant="danger"
            label={t('reject.confirm')}
            onPress={submitRejection}
          />
        }
      >
        <ChipGroup
          label={t('reject.commonNotesLabel')}
          values={commonNotes}
          selectedValue={selectedCommonNotes}
          getLabel={key => t(`reject.commonNotes.${key}.label`)}
          onSelect={toggleCommonNote}
        />
        <TextField
          {...noteFieldProps}
          label={t('reject.note', { name: request.requesterName })}
          hint={
            requesterLanguage === language
              ? undefined
              : t(`reject.requesterLanguage.${requesterLanguage}`)
          }
          onChangeText={changeNote}
        />
        <View>
          <Checkbox
            label={t('reject.reasons.needs_more_info')}
            checked={needsMoreInfo}
            onChange={isChecked =>
              setChosenReason(isChecked ? 'needs_more_info' : 'other')
            }
          />
          {!needsMoreInfo && (
            <ChipGroup
              label={t('reject.reasonLabel')}
              values={OTHER_REASONS}
              selectedValue={rejectReason}
              getLabel={reason => t(`reject.reasons.${reason}`)}
              onSelect={setChosenReason}
            />
          )}
        </View>
      </BottomSheet>
      <DiscardGuard
        hasUnsavedText={isNoteGuarded}
        isUnconfirmed={call.isUnconfirmed}
        message={t('reject.discard')}
      />
    </>
  );
}
