import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  BottomSheet,
  Card,
  Chip,
  Divider,
  Typography,
} from '../../../components';
import { useAddressText } from '../../../hooks/useAddressText';
import { useSignedInUser } from '../../../hooks/useSession';
import { useFormatters } from '../../../i18n';
import { useAppSelector } from '../../../redux/hooks';
import { spacing } from '../../../themes';
import { ChipRow } from '../ChipRow';
import { useReferenceLabel } from '../institutions/useReferenceLabel';

/** The facts of the email to each selected institution. The draft must have at least one. */
export function NoticePreviewSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('newRequest');
  const { fullName } = useSignedInUser();
  const { formatLongDate } = useFormatters();
  const { listAddressLines } = useAddressText();
  const draft = useAppSelector(state => state.draft);
  const [institution, setInstitution] = useState(draft.institutions[0]);
  const referenceLabel = useReferenceLabel(institution);

  const facts = [
    [referenceLabel, draft.customerReferences[institution.id]?.trim()],
    [t('notice.newAddress'), listAddressLines(draft.newAddress).join('\n')],
    [
      t('notice.previousAddress'),
      listAddressLines(draft.currentAddress).join('\n'),
    ],
    [
      t('notice.effectiveDate'),
      draft.effectiveDate && formatLongDate(draft.effectiveDate),
    ],
  ].filter(([, value]) => value);

  return (
    <BottomSheet visible title={t('notice.title')} onClose={onClose}>
      <Typography color="secondary">{t('notice.introduction')}</Typography>
      {draft.institutions.length > 1 && (
        <ChipRow label={t('notice.recipients')}>
          {draft.institutions.map(item => (
            <Chip
              key={item.id}
              label={item.name}
              selected={item.id === institution.id}
              onPress={() => setInstitution(item)}
            />
          ))}
        </ChipRow>
      )}
      <Card style={styles.notice}>
        <View accessible>
          <Typography variant="caption" color="secondary">
            {t('notice.recipient', { institution: institution.name })}
          </Typography>
          <Typography variant="strong">
            {t('notice.subject', { name: fullName })}
          </Typography>
        </View>
        <Divider />
        {facts.map(([label, value]) => (
          <View key={label} accessible>
            <Typography variant="caption" color="secondary">
              {label}
            </Typography>
            <Typography>{value}</Typography>
          </View>
        ))}
      </Card>
      <Typography variant="caption" color="secondary">
        {`${t('notice.checks')} ${t('review.attachmentNote')} ${t('notice.privacy')}`}
      </Typography>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  notice: { gap: spacing.md },
});
