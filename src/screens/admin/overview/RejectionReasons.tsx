import CircleEllipsis from 'lucide-react-native/icons/circle-ellipsis';
import FileX from 'lucide-react-native/icons/file-x';
import Info from 'lucide-react-native/icons/info';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row, SectionTitle, Typography } from '../../../components';
import { useFormatters } from '../../../i18n';
import { radii, useTheme } from '../../../themes';
import type { ReasonCount } from '../../../types/api';

const reasonAppearances = {
  invalid_document: { icon: FileX, tint: 'indigo' },
  address_mismatch: { icon: MapPin, tint: 'teal' },
  needs_more_info: { icon: Info, tint: 'orange' },
  other: { icon: CircleEllipsis, tint: 'slate' },
} as const;

/** The legend has every value of the bar in the same order, so the bar is hidden from screen readers. */
export function RejectionReasons({ reasons }: { reasons: ReasonCount[] }) {
  const { t } = useTranslation('overview');
  const { tints } = useTheme();
  const { formatNumber } = useFormatters();

  if (reasons.length === 0) {
    return (
      <>
        <SectionTitle title={t('reasons.title')} />
        <Typography color="secondary">{t('reasons.none')}</Typography>
      </>
    );
  }
  return (
    <>
      <SectionTitle title={t('reasons.title')} />
      <Row aria-hidden gap={3}>
        {reasons.map(({ reason, rejectedCount }) => (
          <View
            key={reason}
            style={[
              styles.segment,
              {
                flex: rejectedCount,
                backgroundColor: tints[reasonAppearances[reason].tint].text,
              },
            ]}
          />
        ))}
      </Row>
      <Row wrap gap="md" rowGap="sm">
        {reasons.map(({ reason, rejectedCount }) => {
          const { icon: Icon, tint } = reasonAppearances[reason];
          const color = tints[tint].text;
          return (
            <Row key={reason} gap={6} style={styles.entry}>
              <Icon size={16} color={color} />
              <Typography variant="label" style={[styles.label, { color }]}>
                {`${t(`reasons.${reason}`)} ${formatNumber(rejectedCount)}`}
              </Typography>
            </Row>
          );
        })}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  segment: { height: 8, minWidth: 8, borderRadius: radii.full },
  entry: { maxWidth: '100%' },
  label: { flexShrink: 1 },
});
