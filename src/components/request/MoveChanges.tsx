import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAddressText } from '../../hooks';
import { useFormatters } from '../../i18n';
import type { MoveFields } from '../../utils/move';
import { Column } from '../layout/Flex';
import { Caption } from '../typography/Caption';
import { Typography } from '../typography/Typography';

export interface MoveChange {
  field: keyof MoveFields;
  previousText: string;
  text: string;
}

/** Compares the fields as they are printed, so a change of case counts. Returns undefined without `previous`. */
export function useMoveChanges(
  previous: MoveFields | undefined,
  current: MoveFields,
): MoveChange[] | undefined {
  const { t } = useTranslation('request');
  const { formatAddress } = useAddressText();
  const { formatDate } = useFormatters();
  if (previous === undefined) {
    return undefined;
  }

  const addressChanges = (['newAddress', 'currentAddress'] as const).map(
    field => ({
      field,
      previousText: formatAddress(previous[field], current[field]),
      text: formatAddress(current[field], previous[field]),
    }),
  );
  const describeDate = (date: string | null | undefined) =>
    date ? formatDate(date) : t('changes.noEndDate');
  const dateChanges = (['effectiveDate', 'endDate'] as const).map(field => ({
    field,
    previousText: describeDate(previous[field]),
    text: describeDate(current[field]),
  }));
  return [...addressChanges, ...dateChanges].filter(
    ({ previousText, text }) => previousText !== text,
  );
}

export function MoveChanges({ changes }: { changes: MoveChange[] }) {
  const { t } = useTranslation('request');

  return (
    <Column gap="sm">
      <Typography variant="strong" role="heading">
        {t('changes.title')}
      </Typography>
      {changes.map(({ field, previousText, text }) => (
        <View
          key={field}
          accessible
          role="group"
          aria-label={t('changes.label', {
            field: t(`changes.${field}`),
            previousText,
            text,
          })}
        >
          <Caption>{t(`changes.${field}`)}</Caption>
          <Typography color="secondary" style={styles.previous}>
            {previousText}
          </Typography>
          <Typography variant="medium">{text}</Typography>
        </View>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  previous: { textDecorationLine: 'line-through' },
});
