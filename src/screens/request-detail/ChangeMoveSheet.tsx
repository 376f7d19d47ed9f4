import Ban from 'lucide-react-native/icons/ban';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { BottomSheet, Divider, FieldMessage } from '../../components';
import { useDraftActions } from '../../hooks/useDraftActions';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { RequestDetail } from '../../types/api';
import { listMoveNotices } from '../../utils/move';
import { MoveActionRow } from './MoveActionRow';
import { useIsCurrentMove } from './useIsCurrentMove';
import { useShareNotice } from './useShareNotice';

interface ChangeMoveSheetProps {
  request: RequestDetail;
  onCancelMove: () => void;
  onClose: () => void;
}

export function ChangeMoveSheet({
  request,
  onCancelMove,
  onClose,
}: ChangeMoveSheetProps) {
  const { t } = useTranslation('request');
  const isOnline = useIsOnline();
  const shareNotice = useShareNotice();
  const { changeMove, startingKind, startErrorText, dialog } =
    useDraftActions();
  const isCurrentMove = useIsCurrentMove(request);
  // An institution that holds the notice of a later move gets no cancellation.
  const count = listMoveNotices(request).filter(
    ({ isSuperseded }) => isCurrentMove || !isSuperseded,
  ).length;

  return (
    <BottomSheet
      visible
      title={t('change.title')}
      isLocked={startingKind !== undefined}
      onClose={onClose}
    >
      {!isOnline && (
        <FieldMessage tone="warning" message={t('change.offline')} />
      )}
      {isCurrentMove ? (
        <>
          <MoveActionRow
            icon={ListPlus}
            label={t('change.extension.label')}
            description={t('change.extension.description')}
            loading={startingKind === 'extension'}
            disabled={!isOnline}
            onPress={() => changeMove('extension', request)}
          />
          <MoveActionRow
            icon={Pencil}
            label={t('change.correction.label')}
            description={t('change.correction.description', { count })}
            loading={startingKind === 'correction'}
            disabled={!isOnline}
            onPress={() => changeMove('correction', request)}
          />
        </>
      ) : (
        <FieldMessage tone="neutral" message={t('change.earlierMove')} />
      )}
      {startErrorText && <FieldMessage message={startErrorText} />}
      <MoveActionRow
        icon={Share}
        label={t('share.action')}
        description={t('share.description')}
        onPress={() => {
          onClose();
          shareNotice(request);
        }}
      />
      <Divider />
      <MoveActionRow
        isDestructive
        icon={Ban}
        label={t('cancel.action')}
        description={
          count > 0
            ? t('cancel.description', { count })
            : t('cancel.descriptionWithoutNotices')
        }
        disabled={!isOnline}
        onPress={onCancelMove}
      />
      {dialog}
    </BottomSheet>
  );
}
