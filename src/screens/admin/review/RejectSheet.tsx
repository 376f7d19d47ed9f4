import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import {
  BottomSheet,
  Button,
  Checkbox,
  FieldMessage,
  TextField,
} from '../../../components';
import { useErrorText } from '../../../hooks/useErrorText';
import { useRejectRequestMutation } from '../../../redux/api';
import type {
  FieldErrorCode,
  RejectReason,
  RequestDetail,
} from '../../../types/api';
import {
  findFieldError,
  MAX_MESSAGE_LENGTH,
  MIN_REJECT_NOTE_LENGTH,
  rejectNoteSchema,
} from '../../../utils/schemas';
import { ChipGroup } from '../ChipGroup';
import {
  commonNotes,
  insertCommonText,
  reasonsByCommonNote,
  type CommonNote,
} from './common-notes';

const OTHER_REASONS: RejectReason[] = [
  'invalid_document',
  'address_mismatch',
  'other',
];

interface RejectSheetProps {
  request: RequestDetail;
  visible: boolean;
  onClose: () => void;
  onNoteChange: (note: string) => void;
  onRejected: () => void;
}

/** Stays mounted while it is closed, so that the note survives until the screen is left. */
export function RejectSheet({
  request,
  visible,
  onClose,
  onNoteChange,
  onRejected,
}: RejectSheetProps) {
  const { t } = useTranslation('admin');
  const { getErrorText, getFieldErrorText } = useErrorText();
  const [rejectRequest, { error, isLoading, reset }] =
    useRejectRequestMutation();
  const noteRef = useRef<TextInput>(null);
  const [note, setNote] = useState('');
  const [rejectReason, setRejectReason] = useState<RejectReason>('other');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const noteError = findFieldError(rejectNoteSchema, note);
  const needsMoreInfo = rejectReason === 'needs_more_info';
  const getCommonText = (key: CommonNote) =>
    t(`reject.commonNotes.${key}.text`);

  function changeNote(text: string) {
    setNote(text);
    onNoteChange(text);
  }

  function selectCommonNote(key: CommonNote) {
    changeNote(
      insertCommonText(
        note,
        getCommonText(key),
        commonNotes.map(getCommonText),
      ),
    );
    setRejectReason(reasonsByCommonNote[key]);
  }

  function describeNoteError(code: FieldErrorCode) {
    return code === 'required' || code === 'too_short'
      ? t('reject.noteTooShort', { minLength: MIN_REJECT_NOTE_LENGTH })
      : getFieldErrorText(code);
  }

  function closeSheet() {
    setHasSubmitted(false);
    reset();
    onClose();
  }

  async function submitRejection() {
    setHasSubmitted(true);
    if (noteError) {
      noteRef.current?.focus();
      return;
    }
    const { data } = await rejectRequest({
      id: request.id,
      expectedVersion: request.version,
      note,
      rejectReason,
    });
    if (data) {
      onRejected();
    }
  }

  return (
    <BottomSheet
      visible={visible}
      onClose={closeSheet}
      title={t('reject.title')}
      footer={
        <>
          {error && <FieldMessage message={getErrorText(error)} />}
          <Button
            variant="danger"
            label={t('reject.confirm')}
            loading={isLoading}
            onPress={submitRejection}
          />
        </>
      }
    >
      <ChipGroup
        label={t('reject.commonNotesLabel')}
        values={commonNotes}
        selectedValue={commonNotes.find(key =>
          note.includes(getCommonText(key)),
        )}
        getLabel={key => t(`reject.commonNotes.${key}.label`)}
        onSelect={selectCommonNote}
      />
      <TextField
        ref={noteRef}
        multiline
        label={t('reject.note', { name: request.requesterName })}
        value={note}
        onChangeText={changeNote}
        characterLimit={MAX_MESSAGE_LENGTH}
        error={
          hasSubmitted && noteError ? describeNoteError(noteError) : undefined
        }
      />
      <View>
        <Checkbox
          label={t('reject.reasons.needs_more_info')}
          checked={needsMoreInfo}
          onChange={isChecked =>
            setRejectReason(isChecked ? 'needs_more_info' : 'other')
          }
        />
        {!needsMoreInfo && (
          <ChipGroup
            label={t('reject.reasonLabel')}
            values={OTHER_REASONS}
            selectedValue={rejectReason}
            getLabel={reason => t(`reject.reasons.${reason}`)}
            onSelect={setRejectReason}
          />
        )}
      </View>
    </BottomSheet>
  );
}
