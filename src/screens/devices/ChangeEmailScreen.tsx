import { useState } from 'react';
import type { RootScreenProps } from '../../navigation/types';
import { EmailCodeStep } from './EmailCodeStep';
import { NewEmailStep } from './NewEmailStep';

export function ChangeEmailScreen({
  navigation,
}: RootScreenProps<'ChangeEmail'>) {
  const [email, setEmail] = useState('');
  const [isCodeStep, setIsCodeStep] = useState(false);

  return isCodeStep ? (
    <EmailCodeStep
      email={email}
      onEditEmail={() => setIsCodeStep(false)}
      onClose={navigation.goBack}
    />
  ) : (
    <NewEmailStep
      text={email}
      onChangeText={setEmail}
      onContinue={normalizedEmail => {
        setEmail(normalizedEmail);
        setIsCodeStep(true);
      }}
      onClose={navigation.goBack}
    />
  );
}
