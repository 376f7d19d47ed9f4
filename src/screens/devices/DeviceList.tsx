import Check from 'lucide-react-native/icons/check';
import LogOut from 'lucide-react-native/icons/log-out';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Tablet from 'lucide-react-native/icons/tablet';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Button,
  ConfirmDialog,
  LinkButton,
  RowGroup,
  useOverlayTarget,
} from '../../components';
import { useFormatters } from '../../i18n';
import { useEndSessionsMutation } from '../../redux/api';
import type { DeviceSession } from '../../types/api';
import { DetailRow } from './DetailRow';

interface DeviceListProps {
  sessions: DeviceSession[];
  /** Set while the server has more sessions. */
  onShowMore?: () => unknown;
}

interface SignOutTarget {
  /** A session's ID, or `others`. */
  id: string;
  description?: string;
}

export function DeviceList({ sessions, onShowMore }: DeviceListProps) {
  const { t } = useTranslation('devices');

  const [endSessions] = useEndSessionsMutation();
  const {
    target = { id: 'others' },
    openOverlay,
    overlayProps,
  } = useOverlayTarget<SignOutTarget>();
  const otherSessions = sessions.filter(session => !session.isCurrent);
  const scope = target.id === 'others' ? 'others' : 'one';

  return (
    <>
      <RowGroup>
        {[
          ...sessions.filter(({ isCurrent }) => isCurrent),
          ...otherSessions,
        ].map(session => (
          <DeviceRow
            key={session.id}
            session={session}
            onSignOut={description =>
              openOverlay({ id: session.id, description })
            }
          />
        ))}
        {onShowMore && (
          <LinkButton label={t('showMore')} onPress={onShowMore} />
        )}
      </RowGroup>
      {otherSessions.length > 0 && (
        <Button
          variant="secondary"
          icon={LogOut}
          label={t('others.action')}
          onPress={() => openOverlay({ id: 'others' })}
        />
      )}
      <ConfirmDialog
        key={target.id}
        {...overlayProps}
        icon={LogOut}
        title={t(`${scope}.title`)}
        message={t(`${scope}.message`, { description: target.description })}
        confirmLabel={t(`${scope}.confirm`)}
        onConfirm={() => endSessions(target.id)}
        isApplied={
          !otherSessions.some(
            ({ id }) => scope === 'others' || id === target.id,
          )
        }
        successMessage={t(`${scope}.done`)}
      />
    </>
  );
}

interface DeviceRowProps {
  session: DeviceSession;
  /** Receives the row's text, which tells two devices of one type apart. */
  onSignOut: (description: string) => void;
}

function DeviceRow({ session, onSignOut }: DeviceRowProps) {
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
          subject={description}
          onPress={() => onSignOut(description)}
        />
      )}
    </DetailRow>
  );
}
