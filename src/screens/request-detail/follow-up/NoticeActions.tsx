import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, FieldMessage, Row } from '../../../components';
import { useIsOnline } from '../../../hooks';
import { useTheme } from '../../../themes';
import type { MoveNotification, UnlistedNotice } from '../../../types/api';
import { isUnlisted, type MoveRow } from '../../../utils/move';
import type { FollowUp } from './useFollowUp';

export interface NoticeProps<Notice extends MoveRow = MoveNotification> {
  notice: Notice;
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

/** Returns the kind of text that "Share" hands over, or undefined if `notice` has nothing to share. */
function getShareKind({
  progress,
  isCorrected,
  isCancelled,
  sharedAt,
}: UnlistedNotice) {
  if (isCancelled) {
    return sharedAt ? 'cancellation' : undefined;
  }
  if (progress !== 'needs_you') {
    return undefined;
  }
  return isCorrected ? 'correction' : 'original';
}

export function NoticeActions({ notice, followUp }: NoticeProps<MoveRow>) {
  const { t } = useTranslation('request');
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const isChanged = followUp.changedNoticeId === notice.id;
  const isSorted = notice.progress === 'done';
  const mainVariant = notice.progress === 'needs_you' ? 'primary' : 'secondary';
  const shareKind = isUnlisted(notice) ? getShareKind(notice) : undefined;
  const { sharing } = followUp;
  const isShareTarget = sharing.noticeId === notice.id;
  const secondaryStyle = isOnline && { backgroundColor: colors.background };

  return (
    <>
      <Row wrap gap="sm" align="stretch">
        {shareKind && (
          <Button
            compact
            icon={Share}
            variant={mainVariant}
            label={t(`unlisted.share.${shareKind}`)}
            subject={notice.institutionName}
            loading={isShareTarget && sharing.isRunning}
            disabled={!isOnline}
            onPress={() => sharing.shareNotice(notice.id)}
            style={styles.action}
          />
        )}
        {!isUnlisted(notice) && canReissue(notice) && (
          <Button
            compact
            variant={mainVariant}
            label={t('reissue.action')}
            subject={notice.institutionName}
            disabled={!isOnline}
            onPress={() => followUp.setReissueTarget(notice)}
            style={styles.action}
          />
        )}
        {notice.progress !== 'closed' && (
          <Button
            compact
            variant="secondary"
            label={t(isSorted ? 'sorted.undo' : 'sorted.action')}
            subject={notice.institutionName}
            loading={isChanged && followUp.isRunning}
            disabled={!isOnline}
            onPress={() => followUp.setSorted(notice, !isSorted)}
            style={[!isSorted && styles.action, secondaryStyle]}
          />
        )}
      </Row>
      {isChanged && <FieldMessage message={followUp.errorText} />}
      {isShareTarget && <FieldMessage message={sharing.errorText} />}
    </>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});
