import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ErrorBanner,
  LinkButton,
  StackScreen,
  TextField,
  Typography,
} from '../../components';
import { useServerCall, useSignedInUser } from '../../hooks';
import { useRequestEmailChangeMutation } from '../../redux/api';
import { isValidEmail, normalizeEmail } from '../../utils/email';

interface NewEmailStepProps {
  text: string;
  onChangeText: (text: string) => void;
  onContinue: (email: string) => void;
}

export function NewEmailStep({
  text,
  onChangeText,
  onContinue,
}: NewEmailStepProps) {
  const { t } = useTranslation('devices');
  const user = useSignedInUser();
  const [requestEmailChange] = useRequestEmailChangeMutation();
  const [fieldError, setFieldError] = useState<string>();
  const email = normalizeEmail(text);
  const { runCall, isRunning, isUnconfirmed, error, errorText, clearError } =
    useServerCall({
      onSuccess: () => onContinue(email),
      onError: ({ fieldErrors }) =>
        setFieldError(fieldErrors && t('change.emailRefused')),
    });
  // After a lost response, or at the limit of sends, an earlier call may have sent a code.
  const mayHaveCode = isUnconfirmed || error?.code === 'rate_limited';

  async function sendCode() {
    if (!isValidEmail(email)) {
      setFieldError(t('change.emailInvalid'));
    } else if (email === user.email) {
      setFieldError(t('change.emailUnchanged'));
    } else if (!isRunning) {
      await runCall(() => requestEmailChange({ email }));
    }
  }

  return (
    <StackScreen
      title={t('change.title')}
      isLocked={isRunning}
      footer={
        <Button
          label={t('change.send')}
          loading={isRunning}
          onPress={sendCode}
        />
      }
    >
      <TextField
        label={t('change.emailLabel')}
        value={text}
        error={fieldError}
        onChangeText={value => {
          onChangeText(value);
          setFieldError(undefined);
          clearError();
        }}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        returnKeyType="send"
        onSubmitEditing={sendCode}
      />
      {errorText && !error?.fieldErrors ? (
        <>
          <ErrorBanner message={errorText} />
          {mayHaveCode && (
            <LinkButton
              label={t('change.hasCode')}
              onPress={() => onContinue(email)}
            />
          )}
        </>
      ) : null}
      <Typography color="secondary">
        {t('change.introduction', { email: user.email })}
      </Typography>
    </StackScreen>
  );
}
