import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components';
import { userMessageChanged } from '../../../redux/draft/draft-slice';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import {
  findFieldError,
  MAX_MESSAGE_LENGTH,
  userMessageSchema,
} from '../../../utils/schemas';
import { useTextErrorTranslator } from '../useTextErrorTranslator';

export function UserMessageField() {
  const { t } = useTranslation('newRequest');
  const dispatch = useAppDispatch();
  const translateError = useTextErrorTranslator(MAX_MESSAGE_LENGTH);
  const message = useAppSelector(state => state.draft.userMessage);
  const errorCode = findFieldError(userMessageSchema, message);

  return (
    <TextField
      label={t('review.message')}
      optional
      multiline
      value={message}
      error={errorCode && translateError(errorCode)}
      characterLimit={message === '' ? undefined : MAX_MESSAGE_LENGTH}
      onChangeText={text => dispatch(userMessageChanged(text))}
    />
  );
}
