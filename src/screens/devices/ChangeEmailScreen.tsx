import { useState } from 'react';
import { EmailCodeStep } from './EmailCodeStep';
import { NewEmailStep } from './NewEmailStep';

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
