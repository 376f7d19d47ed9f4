import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TextField } from '../../../components';
import { userMessageChanged } from '../../../redux/draft/draft-slice';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { sizes } from '../../../themes';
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
      style={styles.input}
      onChangeText={text => dispatch(userMessageChanged(text))}
    />
  );
}

const styles = StyleSheet.create({
  // Most users leave it empty, so it starts at one line and grows.
  input: { minHeight: sizes.input },
});
