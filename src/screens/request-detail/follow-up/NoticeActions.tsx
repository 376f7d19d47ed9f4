import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, FieldMessage, type ButtonAction } from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { spacing, useTheme } from '../../../themes';
import type { MoveNotification } from '../../../types/api';
import type { FollowUp } from './useFollowUp';

export interface NoticeProps {
  notice: MoveNotification;
  followUp: FollowUp;
}

/** Another reference helps only if the institution could not find the customer, or has not looked yet. */
function canReissue({
  reissuesLeft,
  progress,
  institutionResponse,
}: MoveNotification): boolean {
  return (
    reissuesLeft > 0 &&
    (progress === 'waiting' ||
      (progress === 'needs_you' &&
        institutionResponse === 'customer_not_found'))
  );
}

export function NoticeActions({ notice, followUp }: NoticeProps) {
  const { t } = useTranslation('request');
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const isChanged = followUp.changedNoticeId === notice.id;
  const isSorted = notice.progress === 'done';
  const isReissuePrimary = notice.progress === 'needs_you';
  const secondaryStyle = isOnline && { backgroundColor: colors.background };
  const labelAction = (label: string): Omit<ButtonAction, 'onPress'> => ({
    label,
    'aria-label': t('followUp.actionLabel', {
      action: label,
      institution: notice.institutionName,
    }),
  });

  return (
    <>
      <View style={styles.actions}>
        {canReissue(notice) && (
          <Button
            compact
            variant={isReissuePrimary ? 'primary' : 'secondary'}
            {...labelAction(t('reissue.action'))}
            disabled={!isOnline}
            onPress={() => followUp.setReissueTarget(notice)}
            style={styles.action}
          />
        )}
        <Button
          compact
          variant="secondary"
          {...labelAction(t(isSorted ? 'sorted.undo' : 'sorted.action'))}
          loading={isChanged && followUp.isRunning}
          disabled={!isOnline}
          onPress={() => followUp.setSorted(notice, !isSorted)}
          style={[!isSorted && styles.action, secondaryStyle]}
        />
      </View>
      {isChanged && followUp.errorText && (
        <FieldMessage message={followUp.errorText} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
