import { useEffect } from 'react';
import { useLanguage } from '../i18n';
import { useGetUserQuery, useUpdateUserMutation } from '../redux/api';
import { useAppStore } from '../redux/hooks';
import { useIsOnline } from './useIsOnline';

/** Keeps the stored user current, and sends the app's language as the locale of the user's emails. */
export function useAccountSync() {
  const { isSuccess: isUserLoaded } = useGetUserQuery();
  const [updateUser] = useUpdateUserMutation();
  const store = useAppStore();
  const language = useLanguage();
  const isOnline = useIsOnline();

  // The stored locale is not a dependency: two devices in different languages would overwrite each other forever.
  useEffect(() => {
    if (
      isUserLoaded &&
      isOnline &&
      store.getState().session.user?.locale !== language
    ) {
      updateUser({ locale: language });
    }
  }, [isOnline, isUserLoaded, language, store, updateUser]);
}
