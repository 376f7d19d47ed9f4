import Check from 'lucide-react-native/icons/check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Tablet from 'lucide-react-native/icons/tablet';
import { useTranslation } from 'react-i18next';
import { Badge, LinkButton } from '../../components';
import { useFormatters } from '../../i18n';
import type { DeviceSession } from '../../types/api';
import { DetailRow } from './DetailRow';

interface DeviceRowProps {
  session: DeviceSession;
  /** Receives the row's text, which tells two devices of one type apart. */
  onSignOut: (description: string) => void;
}

export function DeviceRow({ session, onSignOut }: DeviceRowProps) {
  const { t } = useTranslation('devices');
  const { formatInlineDateTime } = useFormatters();
  const { deviceType, isCurrent, createdAt, lastUsedAt } = session;
  const isTablet = deviceType === 'ipad' || deviceType === 'android_tablet';
  const name = t([`types.${deviceType}`, 'types.unknown']);
  const detail =
    isCurrent || lastUsedAt === null
      ? t('signedInAt', { time: formatInlineDateTime(createdAt) })
      : t('lastUsedAt', { time: formatInlineDateTime(lastUsedAt) });
  const description = `${name}. ${detail}.`;

  return (
    <DetailRow
      icon={isTablet ? Tablet : Smartphone}
      title={name}
      detail={detail}
    >
      {isCurrent ? (
        <Badge
          tone="success"
          icon={Check}
          label={t(isTablet ? 'thisTablet' : 'thisPhone')}
        />
      ) : (
        <LinkButton
          label={t('one.action')}
          aria-label={`${t('one.action')}: ${description}`}
          onPress={() => onSignOut(description)}
        />
      )}
    </DetailRow>
  );
}
