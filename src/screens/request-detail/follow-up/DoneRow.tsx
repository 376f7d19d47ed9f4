import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Caption, Typography } from '../../../components';
import {
  DeliveryRow,
  getDelivery,
  INSTITUTION_TEXT_INSET,
} from '../../../components/request';
import { useReferenceText } from '../../../hooks/useReferenceText';
import { spacing } from '../../../themes';
import { getNoticeInstitution } from '../../../utils/move';
import { NoticeActions, type NoticeProps } from './NoticeActions';

export function DoneRow({ notice, followUp }: NoticeProps) {
  const { t } = useTranslation('request');
  const customersText = useReferenceText().describeNoticeCustomers(notice);
  const canUndo =
    getDelivery(notice).state === 'sorted' && !notice.isSuperseded;

  return (
    <View>
      <DeliveryRow
        institution={getNoticeInstitution(notice)}
        notification={notice}
      />
      {(customersText || notice.institutionNote || canUndo) && (
        <View style={styles.details}>
          {customersText && <Caption selectable>{customersText}</Caption>}
          {notice.institutionNote ? (
            <Typography variant="caption" selectable>
              {t('followUp.note', { note: notice.institutionNote })}
            </Typography>
          ) : null}
          {canUndo && <NoticeActions notice={notice} followUp={followUp} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: {
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingLeft: INSTITUTION_TEXT_INSET,
  },
});
