import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ErrorBanner,
  LinkButton,
  StackScreen,
  TextField,
  Typography,
  useToast,
} from '../../components';
import { useDeferredGoBack, useServerCall, useSignedInUser } from '../../hooks';
import {
  useConfirmEmailChangeMutation,
  useRequestEmailChangeMutation,
} from '../../redux/api';
import { isValidEmail, normalizeEmail } from '../../utils/email';

export function ChangeEmailScreen() {
  const [email, setEmail] = useState('');
  const [isCodeStep, setIsCodeStep] = useState(false);

  return isCodeStep ? (
    <EmailCodeStep email={email} onEditEmail={() => setIsCodeStep(false)} />
  ) : (
    <NewEmailStep
      text={email}
      onChangeText={setEmail}
      onContinue={normalizedEmail => {
        setEmail(normalizedEmail);
        setIsCodeStep(true);
      }}
    />
  );
}

interface NewEmailStepProps {
  text: string;
  onChangeText: (text: string) => void;
  onContinue: (email: string) => void;
}

function NewEmailStep({ text, onChangeText, onContinue }: NewEmailStepProps) {
  const { t } = useTranslation('devices');
  const user = useSignedInUser();
  const [requestEmailChange] = useRequestEmailChangeMutation();
  const [fieldError, setFieldError] = useState<string>();
  const email = normalizeEmail(text);
  const { runCall, isRunning, isUnconfirmed, error, errorText, clearError } =
    useServerCall({
      onSuccess: () => onContinue(email),
      onError: ({ fieldErrors }) =>
        setFieldError(fieldErrors && t('change.emailUndeliverable')),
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

const CODE_LENGTH = 6;

interface EmailCodeStepProps {
  email: string;
  onEditEmail: () => void;
}

function EmailCodeStep({ email, onEditEmail }: EmailCodeStepProps) {
  const { t } = useTranslation('devices');
  const showToast = useToast();
  const user = useSignedInUser();
  const [requestEmailChange] = useRequestEmailChangeMutation();
  const [confirmEmailChange] = useConfirmEmailChangeMutation();
  const [text, setText] = useState('');
  const [fieldError, setFieldError] = useState<string>();
  const [isConfirmed, setIsConfirmed] = useState(false);
  useDeferredGoBack(isConfirmed);

  const confirmation = useServerCall({
    isApplied: user.email === email,
    onSuccess() {
      showToast(t('change.done'));
      setIsConfirmed(true);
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
    <StackScreen
      title={t('change.title')}
      isLocked={isRunning}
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
      <ErrorBanner message={errorText} />
      <Typography color="secondary">
        {t('change.codeInstruction', { email })}
      </Typography>
      <LinkButton label={t('change.resend')} onPress={resendCode} />
      <LinkButton label={t('change.editEmail')} onPress={onEditEmail} />
    </StackScreen>
  );
}
