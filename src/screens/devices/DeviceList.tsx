import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ConfirmDialog,
  LinkButton,
  RowGroup,
  useOverlayTarget,
} from '../../components';
import { useEndSessionsMutation } from '../../redux/api';
import type { DeviceSession } from '../../types/api';
import { DeviceRow } from './DeviceRow';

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
