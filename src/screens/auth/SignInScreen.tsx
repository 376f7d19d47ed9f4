import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, StackHeader } from '../../components';
import type { RootScreenProps } from '../../navigation/types';
import { SignInAttempt } from './SignInAttempt';

export function SignInScreen({ navigation, route }: RootScreenProps<'SignIn'>) {
  const { t } = useTranslation('auth');
  const { mode } = route.params;
  const [attemptCount, setAttemptCount] = useState(1);

  return (
    <Screen
      scrollable={false}
      header={
        <StackHeader title={t(`modes.${mode}`)} onClose={navigation.goBack} />
      }
    >
      <SignInAttempt
        key={attemptCount}
        mode={mode}
        onRetry={() => setAttemptCount(attemptCount + 1)}
      />
    </Screen>
  );
}
