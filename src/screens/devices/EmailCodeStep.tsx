import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  LinkButton,
  Screen,
  StackHeader,
  TextField,
  Typography,
  useToast,
} from '../../components';
import { useServerCall } from '../../hooks/useServerCall';
import { useSignedInUser } from '../../hooks/useSession';
import {
  useConfirmEmailChangeMutation,
  useRequestEmailChangeMutation,
} from '../../redux/api';

const CODE_LENGTH = 6;

interface EmailCodeStepProps {
  email: string;
  onEditEmail: () => void;
  onClose: () => void;
}

export function EmailCodeStep({
  email,
  onEditEmail,
  onClose,
}: EmailCodeStepProps) {
  const { t } = useTranslation('devices');
  const showToast = useToast();
  const user = useSignedInUser();
  const [requestEmailChange] = useRequestEmailChangeMutation();
  const [confirmEmailChange] = useConfirmEmailChangeMutation();
  const [text, setText] = useState('');
  const [fieldError, setFieldError] = useState<string>();

  const confirmation = useServerCall({
    isApplied: user.email === email,
    onSuccess() {
      showToast(t('change.done'));
      onClose();
    },
    onError: ({ fieldErrors }) =>
      setFieldError(fieldErrors && t('change.codeWrong')),
  });
  const resending = useServerCall({
    onSuccess: () => showToast(t('change.resent')),
  });
  const isRunning = confirmation.isRunning || resending.isRunning;
  const errorText = confirmation.error?.fieldErrors
    ? undefined
    : (confirmation.errorText ?? resending.errorText);

  function clearErrors() {
    setFieldError(undefined);
    confirmation.clearError();
    resending.clearError();
  }

  async function confirmCode() {
    const verificationCode = text.normalize('NFKC').replace(/\D/g, '');
    clearErrors();
    if (verificationCode.length !== CODE_LENGTH) {
      setFieldError(t('change.codeMalformed'));
    } else if (!isRunning) {
      await confirmation.runCall(() =>
        confirmEmailChange({ verificationCode }),
      );
    }
  }

  function resendCode() {
    clearErrors();
    return resending.runCall(() => requestEmailChange({ email }));
  }

  return (
    <Screen
      isLocked={isRunning}
      header={<StackHeader title={t('change.title')} onBack={onClose} />}
      footer={
        <Button
          label={t('change.confirm')}
          loading={isRunning}
          onPress={confirmCode}
        />
      }
    >
      <TextField
        label={t('change.codeLabel')}
        value={text}
        error={fieldError}
        onChangeText={value => {
          setText(value);
          setFieldError(undefined);
        }}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        returnKeyType="done"
        onSubmitEditing={confirmCode}
      />
      {errorText ? (
        <Banner tone="danger" icon={CircleAlert} message={errorText} />
      ) : null}
      <Typography color="secondary">
        {t('change.codeInstruction', { email })}
      </Typography>
      <LinkButton label={t('change.resend')} onPress={resendCode} />
      <LinkButton label={t('change.editEmail')} onPress={onEditEmail} />
    </Screen>
  );
}
