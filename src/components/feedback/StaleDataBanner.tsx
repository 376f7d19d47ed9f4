import RotateCw from 'lucide-react-native/icons/rotate-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks';
import { Banner } from './Banner';

interface StaleDataBannerProps {
  /** The error of the latest refetch, if it failed. */
  error: unknown;
  onRetry: () => void;
}

/** Says why the content on screen may be out of date. Renders nothing while it is current. */
export function StaleDataBanner({ error, onRetry }: StaleDataBannerProps) {
  const { t } = useTranslation('request');
  const isOnline = useIsOnline();

  if (!isOnline) {
    return (
      <Banner fullWidth icon={WifiOff} tone="warning" message={t('offline')} />
    );
  }
  if (error) {
    return (
      <Banner
        fullWidth
        icon={RotateCw}
        tone="warning"
        message={t('refreshFailed')}
        onPress={onRetry}
      />
    );
  }
  return null;
}
