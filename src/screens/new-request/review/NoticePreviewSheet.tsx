import EyeOff from 'lucide-react-native/icons/eye-off';
import Paperclip from 'lucide-react-native/icons/paperclip';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  BottomSheet,
  Caption,
  Card,
  Chip,
  ChipRow,
  Divider,
  IconText,
  Row,
  Typography,
} from '../../../components';
import {
  useAddressText,
  usePeopleText,
  useReferenceText,
  useSignedInUser,
} from '../../../hooks';
import { useFormatters } from '../../../i18n';
import { useAppSelector } from '../../../redux/hooks';
import type { Institution } from '../../../types/api';
import { joinIsolated } from '../../../utils/bidi';
import { listCustomers } from '../../../utils/household';
import { normalizeLine, normalizeName } from '../../../utils/text';
import { useSelectedInstitutions } from '../institutions/useSelectedInstitutions';

/** At a font scale of 1, two fields share a row on a phone of ordinary width. */
const MIN_FIELD_WIDTH = 130;

const notes = [
  { icon: ShieldCheck, textKey: 'notice.checks' },
  { icon: Paperclip, textKey: 'review.attachmentNote' },
  { icon: EyeOff, textKey: 'notice.privacy' },
] as const;

/** The email to each selected institution. The draft must have at least one. */
export function NoticePreviewSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('newRequest');
  const { selected: institutions } = useSelectedInstitutions();
  const [recipient, setRecipient] = useState(institutions[0]);

  return (
    <BottomSheet visible title={t('notice.title')} onClose={onClose}>
      <Typography color="secondary">{t('notice.introduction')}</Typography>
      {institutions.length > 1 && (
        <ChipRow label={t('notice.recipients')}>
          {institutions.map(institution => (
            <Chip
              key={institution.id}
              label={institution.name}
              selected={institution.id === recipient.id}
              onPress={() => setRecipient(institution)}
            />
          ))}
        </ChipRow>
      )}
      <NoticeCard institution={recipient} />
      {notes.map(({ icon, textKey }) => (
        <IconText
          key={textKey}
          icon={icon}
          iconColor="success"
          gap="md"
          variant="caption"
          color="secondary"
        >
          {t(textKey)}
        </IconText>
      ))}
    </BottomSheet>
  );
}

/** The content of the email to `institution`. */
function NoticeCard({ institution }: { institution: Institution }) {
  const { t } = useTranslation('newRequest');
  const { fontScale } = useWindowDimensions();
  const { fullName } = useSignedInUser();
  const { formatDate } = useFormatters();
  const { listAddressLines } = useAddressText();
  const referenceLabel = useReferenceText().getReferenceLabel(institution);
  const { formatNames } = usePeopleText();
  const draft = useAppSelector(state => state.draft);
  const { currentAddress, newAddress, effectiveDate, endDate } = draft;
  const customers = listCustomers(draft, institution.id);
  const namesMembers = customers.some(({ memberName }) => memberName !== null);
  const people = customers.map(({ memberName, reference }) => ({
    name: normalizeName(memberName ?? fullName),
    reference: normalizeLine(reference),
  }));
  const referenceLines = people
    .filter(({ reference }) => reference !== '')
    .map(({ name, reference }) =>
      joinIsolated([people.length > 1 && name, reference], ': '),
    );

  const fields = [
    [
      t('notice.previousAddress'),
      joinIsolated(listAddressLines(currentAddress), '\n'),
    ],
    [t('notice.newAddress'), joinIsolated(listAddressLines(newAddress), '\n')],
    [t('notice.effectiveDate'), effectiveDate && formatDate(effectiveDate)],
    [t('notice.endDate'), endDate && formatDate(endDate)],
    [referenceLabel, referenceLines.join('\n')],
  ].filter(([, value]) => value);
  const fieldStyle = [styles.field, { width: MIN_FIELD_WIDTH * fontScale }];

  return (
    <Card gap="md">
      <View accessible>
        <Caption>
          {t('notice.recipient', { institution: institution.name })}
        </Caption>
        <Typography variant="strong">
          {t('notice.subject', {
            name: formatNames(people.map(({ name }) => name)),
          })}
        </Typography>
      </View>
      <Divider />
      <Row wrap gap="md" align="stretch">
        {fields.map(([label, value]) => (
          <View key={label} accessible style={fieldStyle}>
            <Caption>{label}</Caption>
            <Typography>{value}</Typography>
          </View>
        ))}
      </Row>
      {namesMembers && (
        <View accessible>
          <Caption>{t('notice.submittedBy')}</Caption>
          <Typography>{t('notice.authority', { name: fullName })}</Typography>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, maxWidth: '100%' },
});
