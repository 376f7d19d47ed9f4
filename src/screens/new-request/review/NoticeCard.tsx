import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Caption, Card, Divider, Row, Typography } from '../../../components';
import { useAddressText } from '../../../hooks/useAddressText';
import { useReferenceText } from '../../../hooks/useReferenceText';
import { useSignedInUser } from '../../../hooks/useSession';
import { useFormatters } from '../../../i18n';
import { useAppSelector } from '../../../redux/hooks';
import type { Institution } from '../../../types/api';
import { joinIsolated } from '../../../utils/bidi';
import { listCustomers } from '../../../utils/household';
import { normalizeLine, normalizeName } from '../../../utils/text';
import { useHousehold } from '../household/useHousehold';

/** At a font scale of 1, two facts share a row on a phone of ordinary width. */
const MIN_FACT_WIDTH = 130;

/** The facts that the email to `institution` will state. */
export function NoticeCard({ institution }: { institution: Institution }) {
  const { t } = useTranslation('newRequest');
  const { fontScale } = useWindowDimensions();
  const { fullName } = useSignedInUser();
  const { formatDate } = useFormatters();
  const { listAddressLines } = useAddressText();
  const referenceLabel = useReferenceText().getReferenceLabel(institution);
  const { formatNames } = useHousehold();
  const draft = useAppSelector(state => state.draft);
  const { currentAddress, newAddress, effectiveDate, endDate } = draft;
  const customers = listCustomers(draft, institution.id);
  const namesMembers = customers.some(({ memberName }) => memberName !== null);
  const people = customers.map(({ memberName, reference }) => ({
    name: normalizeName(memberName ?? fullName ?? ''),
    reference: normalizeLine(reference),
  }));
  const referenceLines = people
    .filter(({ reference }) => reference !== '')
    .map(({ name, reference }) =>
      joinIsolated([people.length > 1 && name, reference], ': '),
    );

  const facts = [
    [
      t('notice.previousAddress'),
      joinIsolated(listAddressLines(currentAddress), '\n'),
    ],
    [t('notice.newAddress'), joinIsolated(listAddressLines(newAddress), '\n')],
    [t('notice.effectiveDate'), effectiveDate && formatDate(effectiveDate)],
    [t('notice.endDate'), endDate && formatDate(endDate)],
    [referenceLabel, referenceLines.join('\n')],
  ].filter(([, value]) => value);
  const factStyle = [styles.fact, { width: MIN_FACT_WIDTH * fontScale }];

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
        {facts.map(([label, value]) => (
          <View key={label} accessible style={factStyle}>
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
  fact: { flexGrow: 1, maxWidth: '100%' },
});
