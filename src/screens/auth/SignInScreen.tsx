import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '../../components';
import type { RootScreenProps } from '../../navigation/types';
import { useAppDispatch } from '../../redux/hooks';
import { attemptEnded } from '../../redux/sign-in-slice';
import { SignInAttempt } from './SignInAttempt';

export function SignInScreen({ navigation, route }: RootScreenProps<'SignIn'>) {
  const { t } = useTranslation('auth');
  const { mode } = route.params;
  const [attemptCount, setAttemptCount] = useState(1);
  const dispatch = useAppDispatch();

  // Not on unmount, which also happens when Android recreates the activity.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => dispatch(attemptEnded())),
    [dispatch, navigation],
  );

  return (
    <StackScreen isModal title={t(`modes.${mode}`)} scrollable={false}>
      <SignInAttempt
        key={attemptCount}
        mode={mode}
        onRetry={() => setAttemptCount(attemptCount + 1)}
      />
    </StackScreen>
  );
}
