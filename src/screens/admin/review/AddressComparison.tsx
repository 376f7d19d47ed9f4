import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Caption, Card, Row, Typography } from '../../../components';
import { useAddressText } from '../../../hooks/useAddressText';
import { useFormatters } from '../../../i18n';
import { fonts, spacing } from '../../../themes';
import type { RequestDetail } from '../../../types/api';
import { markChangedLines, markRemovedLines } from './request-changes';

const MIN_COLUMN_WIDTH = 150;

/**
 * Both addresses side by side, or stacked when a narrow phone or large text leaves too little room.
 * A changed line has no colour, which would read as a match with the proof.
 */
export function AddressComparison({ request }: { request: RequestDetail }) {
  const { t } = useTranslation('admin');
  const { fontScale } = useWindowDimensions();
  const { formatDate } = useFormatters();
  const { listAddressLines } = useAddressText();
  const currentTexts = listAddressLines(request.currentAddress);
  const newTexts = listAddressLines(request.newAddress);
  const currentLines = markRemovedLines(currentTexts, newTexts);
  const newLines = markChangedLines(currentTexts, newTexts);
  const newCaption = t(
    request.endDate ? 'review.temporaryAddress' : 'review.newAddress',
    {
      date: formatDate(request.effectiveDate),
      endDate: request.endDate && formatDate(request.endDate),
    },
  );
  const columnStyle = [
    styles.column,
    { flexBasis: MIN_COLUMN_WIDTH * fontScale },
  ];

  return (
    <Row wrap gap="sm" align="stretch">
      <Card style={columnStyle}>
        <View
          accessible
          role="group"
          aria-label={[
            t('review.currentAddress'),
            ...currentLines.map(({ text, isRemoved }) =>
              isRemoved ? t('review.removedLine', { text }) : text,
            ),
          ].join('. ')}
        >
          <Caption>{t('review.currentAddress')}</Caption>
          {currentLines.map(({ text, isRemoved }, index) => (
            <Typography
              key={index}
              color="secondary"
              style={isRemoved && styles.removedLine}
            >
              {text}
            </Typography>
          ))}
        </View>
      </Card>
      <Card style={columnStyle}>
        <View
          accessible
          role="group"
          aria-label={[
            newCaption,
            ...newLines.map(({ text, isChanged }) =>
              isChanged ? t('review.changedLine', { text }) : text,
            ),
          ].join('. ')}
        >
          <Caption>{newCaption}</Caption>
          {newLines.map(({ text, isChanged }, index) => (
            <Typography key={index} style={isChanged && styles.changedLine}>
              {text}
            </Typography>
          ))}
        </View>
      </Card>
    </Row>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, flexShrink: 1, padding: spacing.md },
  removedLine: { textDecorationLine: 'line-through' },
  changedLine: { fontFamily: fonts.bold },
});
