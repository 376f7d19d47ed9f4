import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';
import { usePushPermission } from '../../hooks/usePushPermission';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { settingsChanged } from '../../redux/settings-slice';

/** Shown after the notification permission is denied, until the user dismisses it. */
export function PushTip() {
  const { t } = useTranslation(['home', 'common']);
  const dispatch = useAppDispatch();
  const { isDenied, enablePush } = usePushPermission();
  const isDismissed = useAppSelector(
    state => state.settings.isPushTipDismissed,
  );

  if (!isDenied || isDismissed) {
    return null;
  }
  return (
    <Banner
      icon={BellOff}
      tone="info"
      title={t('tip.title')}
      message={t('tip.message')}
      action={{ label: t('common:actions.openSettings'), onPress: enablePush }}
      onDismiss={() => dispatch(settingsChanged({ isPushTipDismissed: true }))}
    />
  );
}
