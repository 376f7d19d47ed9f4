import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FieldMessage, LinkButton, Typography } from '../../../components';
import { useNotifiedIds } from '../institutions/useNotifiedIds';
import {
  joinNames,
  useSelectedInstitutions,
} from '../institutions/useSelectedInstitutions';
import { NoticePreviewSheet } from './NoticePreviewSheet';
import { ReviewCard } from './ReviewCard';

export function InstitutionsCard() {
  const { t } = useTranslation(['newRequest', 'request']);
  const { selected, validationError } = useSelectedInstitutions();
  const notifiedIds = useNotifiedIds();
  const [isNoticeOpen, setIsNoticeOpen] = useState(false);
  const repeated = selected.filter(({ id }) => notifiedIds.includes(id));

  return (
    <ReviewCard
      heading={{
        title: t('request:institutionCount', { count: selected.length }),
        step: 'ChooseInstitutions',
      }}
      error={validationError}
    >
      {selected.length > 0 && (
        <View>
          <Typography>{joinNames(selected)}</Typography>
          {repeated.length > 0 && (
            <FieldMessage
              tone="warning"
              message={t('review.repeated', {
                count: repeated.length,
                names: joinNames(repeated),
              })}
            />
          )}
          <LinkButton
            icon={Mail}
            label={t('notice.open')}
            onPress={() => setIsNoticeOpen(true)}
            style={styles.noticeLink}
          />
        </View>
      )}
      {isNoticeOpen && (
        <NoticePreviewSheet onClose={() => setIsNoticeOpen(false)} />
      )}
    </ReviewCard>
  );
}

const styles = StyleSheet.create({
  noticeLink: { alignSelf: 'flex-start', marginBottom: -10 },
});
