import { useAppSelector } from '../redux/hooks';
import { useSessionController } from '../redux/StoreProvider';
import type { User } from '../types/api';

export function useSession() {
  const user = useAppSelector(state => state.session.user);
  const endReason = useAppSelector(state => state.session.endReason);
  const { completeSignIn, signOut, deleteAccount } = useSessionController();
  return { user, endReason, completeSignIn, signOut, deleteAccount };
}

export function useSignedInUser(): User {
  const user = useAppSelector(state => state.session.user);
  if (user === null) {
    throw new Error('useSignedInUser requires a signed-in session');
  }
  return user;
}
