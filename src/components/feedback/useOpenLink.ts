import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useToast } from './ToastProvider';

/** Returns a function that hands a URL to the system, and shows a toast if no app opens it. */
export function useOpenLink() {
  const { t } = useTranslation();
  const showToast = useToast();

  return (url: string) =>
    Linking.openURL(url).catch(() => showToast(t('noAppForLink'), 'danger'));
}
