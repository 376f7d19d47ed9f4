import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Caption,
  Card,
  Chevron,
  TouchableRow,
  Typography,
} from '../../../components';
import { useAddressText } from '../../../hooks';
import { useFormatters } from '../../../i18n';
import { fonts, spacing } from '../../../themes';
import type { Request } from '../../../types/api';
import { joinIsolated } from '../../../utils/bidi';
import { listMemberNames } from '../../../utils/request';
import { makeSpacesNonBreaking } from '../../../utils/text';
import { useLinkedRequest } from './useLinkedRequest';

const fields = [
  'newAddress',
  'effectiveDate',
  'endDate',
  'currentAddress',
  'requesterName',
  'householdMembers',
] as const;

interface ValuePartsProps {
  parts: string[];
  otherParts: string[];
  /** The style of each of `parts` that `otherParts` lacks. */
  mark: 'removedPart' | 'addedPart';
}

function ValueParts({ parts, otherParts, mark }: ValuePartsProps) {
  const color = mark === 'removedPart' ? 'secondary' : 'primary';

  return (
    <Typography color={color}>
      {parts.map((part, index) => (
        <Fragment key={index}>
          {index > 0 && ', '}
          <Typography
            color={color}
            style={!otherParts.includes(part) && styles[mark]}
          >
            {joinIsolated([part])}
          </Typography>
        </Fragment>
      ))}
    </Typography>
  );
}

interface CorrectionCardProps {
  request: Request;
  correctedRequest: Request;
}

/** Shows each value that a correction changes: what institutions were told, and what they will be told. */
export function CorrectionCard({
  request,
  correctedRequest,
}: CorrectionCardProps) {
  const { t } = useTranslation('admin');

  const { formatDate } = useFormatters();
  const { listAddressLines } = useAddressText();
  const showLinkedRequest = useLinkedRequest();

  /** The country is the last line, and is shown only if the correction changes it. */
  function listLines(source: Request, field: 'newAddress' | 'currentAddress') {
    const postalCode = makeSpacesNonBreaking(source[field].postalCode);
    const lines = listAddressLines({ ...source[field], postalCode });
    const isSameCountry =
      request[field].country === correctedRequest[field].country;
    return isSameCountry ? lines.slice(0, -1) : lines;
  }

  function listMembers(source: Request) {
    const names = listMemberNames(source).sort();
    return names.length > 0 ? names : [t('correction.noMembers')];
  }

  const formatValues = (source: Request) => ({
    newAddress: listLines(source, 'newAddress'),
    effectiveDate: [formatDate(source.effectiveDate)],
    endDate: [
      source.endDate ? formatDate(source.endDate) : t('correction.noEndDate'),
    ],
    currentAddress: listLines(source, 'currentAddress'),
    requesterName: [source.requesterName],
    householdMembers: listMembers(source),
  });
  const previousValues = formatValues(correctedRequest);
  const values = formatValues(request);
  const changedFields = fields.filter(
    field => previousValues[field].join('\n') !== values[field].join('\n'),
  );
  const title = t('correction.title', {
    referenceCode: correctedRequest.referenceCode,
  });

  return (
    <Card stripe="info" style={styles.card}>
      <TouchableRow
        role="button"
        aria-label={title}
        onPress={() => showLinkedRequest(correctedRequest.id)}
        style={styles.link}
      >
        <Typography fill variant="strong">
          {title}
        </Typography>
        <Chevron />
      </TouchableRow>
      {changedFields.map(field => (
        <View
          key={field}
          accessible
          role="group"
          aria-label={t('correction.change', {
            field: t(`correction.fields.${field}`),
            previousValue: previousValues[field].join(', '),
            value: values[field].join(', '),
          })}
        >
          <Caption>{t(`correction.fields.${field}`)}</Caption>
          <ValueParts
            parts={previousValues[field]}
            otherParts={values[field]}
            mark="removedPart"
          />
          <ValueParts
            parts={values[field]}
            otherParts={previousValues[field]}
            mark="addedPart"
          />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.xs },
  link: { marginBottom: -spacing.sm },
  removedPart: { textDecorationLine: 'line-through' },
  addedPart: { fontFamily: fonts.bold },
});
