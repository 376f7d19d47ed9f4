import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Caption,
  Card,
  Row,
  Typography,
  useWrappingStyle,
} from '../../../components';
import { useAddressText } from '../../../hooks';
import { useFormatters } from '../../../i18n';
import { fonts } from '../../../themes';
import type { RequestDetail } from '../../../types/api';
import { listChangedLines, listRemovedLines } from './request-changes';

const MIN_COLUMN_WIDTH = 150;

interface AddressCardProps {
  caption: string;
  lines: string[];
  markedLines: string[];
  mark: 'removedLine' | 'changedLine';
}

function AddressCard({ caption, lines, markedLines, mark }: AddressCardProps) {
  const { t } = useTranslation('admin');
  const columnStyle = useWrappingStyle(MIN_COLUMN_WIDTH);
  const spokenLines = lines.map(text =>
    markedLines.includes(text) ? t(`review.${mark}`, { text }) : text,
  );

  return (
    <Card compact style={columnStyle}>
      <View
        accessible
        role="group"
        aria-label={[caption, ...spokenLines].join('. ')}
      >
        <Caption>{caption}</Caption>
        {lines.map((text, index) => (
          <Typography
            key={index}
            color={mark === 'removedLine' ? 'secondary' : 'primary'}
            style={markedLines.includes(text) && styles[mark]}
          >
            {text}
          </Typography>
        ))}
      </View>
    </Card>
  );
}

/**
 * Both addresses side by side, or stacked when a narrow phone or large text leaves too little room.
 * A changed line has no colour, which would read as a match with the proof.
 */
export function AddressComparison({ request }: { request: RequestDetail }) {
  const { t } = useTranslation('admin');
  const { formatDate } = useFormatters();
  const { listAddressLines } = useAddressText();
  const { effectiveDate, endDate } = request;
  const currentLines = listAddressLines(request.currentAddress);
  const newLines = listAddressLines(request.newAddress);

  return (
    <Row wrap gap="sm" align="stretch">
      <AddressCard
        caption={t('review.currentAddress')}
        lines={currentLines}
        markedLines={listRemovedLines(currentLines, newLines)}
        mark="removedLine"
      />
      <AddressCard
        caption={t(endDate ? 'review.temporaryAddress' : 'review.newAddress', {
          date: formatDate(effectiveDate),
          endDate: endDate && formatDate(endDate),
        })}
        lines={newLines}
        markedLines={listChangedLines(currentLines, newLines)}
        mark="changedLine"
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  removedLine: { textDecorationLine: 'line-through' },
  changedLine: { fontFamily: fonts.bold },
});
