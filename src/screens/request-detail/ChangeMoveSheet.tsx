import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  BottomSheet,
  Caption,
  Chevron,
  Column,
  Divider,
  FieldMessage,
  IconDisc,
  Spinner,
  TouchableRow,
  Typography,
} from '../../components';
import { useDraftActions } from '../../components/request/useDraftActions';
import { useAddressText, useIsOnline, usePeopleText } from '../../hooks';
import { useFormatters } from '../../i18n';
import type { Request, RequestDetail } from '../../types/api';
import { listMoveNotices } from '../../utils/move';
import { listMemberNames } from '../../utils/request';
import { useIsCurrentMove } from './useIsCurrentMove';
import { useShareSheet } from './useShareSheet';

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
      <FieldMessage message={startErrorText} />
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

interface MoveActionRowProps {
  icon: LucideIcon;
  label: string;
  description: string;
  onPress: () => void;
  isDestructive?: boolean;
  loading?: boolean;
  disabled?: boolean;
}

function MoveActionRow({
  icon,
  label,
  description,
  onPress,
  isDestructive = false,
  loading = false,
  disabled = false,
}: MoveActionRowProps) {
  return (
    <TouchableRow
      gap="md"
      role="button"
      aria-label={label}
      aria-busy={loading}
      accessibilityHint={description}
      disabled={disabled}
      onPress={onPress}
      style={[styles.row, disabled && styles.disabled]}
    >
      <IconDisc icon={icon} tone={isDestructive ? 'danger' : 'success'} />
      <Column fill>
        <Typography
          variant="medium"
          color={isDestructive ? 'danger' : 'primary'}
        >
          {label}
        </Typography>
        <Caption>{description}</Caption>
      </Column>
      {loading ? <Spinner aria-hidden /> : <Chevron />}
    </TouchableRow>
  );
}

/** Shares the text of a notice for any recipient. It has no customer reference and no link. */
function useShareNotice() {
  const { t } = useTranslation('request');
  const { listAddressLines } = useAddressText();
  const { formatLongDate } = useFormatters();
  const { formatNames } = usePeopleText();
  const openShareSheet = useShareSheet();

  return (request: Request) => {
    const { requesterName: name, effectiveDate, endDate } = request;
    const memberNames = listMemberNames(request);
    const paragraphs = [
      t('share.introduction', { date: formatLongDate(effectiveDate) }),
      endDate && t('share.endDate', { date: formatLongDate(endDate) }),
      memberNames.length > 0 &&
        t('share.household', { names: formatNames(memberNames) }),
      t('share.addresses', {
        currentAddress: listAddressLines(request.currentAddress).join('\n'),
        newAddress: listAddressLines(request.newAddress).join('\n'),
      }),
      t('share.closing', { name }),
    ];
    return openShareSheet(
      t('share.subject', { name }),
      paragraphs.filter(Boolean).join('\n\n'),
    );
  };
}

const styles = StyleSheet.create({
  row: { minHeight: 48 },
  disabled: { opacity: 0.45 },
});
