import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { useAddressText } from '../../hooks';
import { useFormatters } from '../../i18n';
import { sizes, spacing, typography, useTheme } from '../../themes';
import { makeSpacesNonBreaking } from '../../utils/text';
import type { MoveFields } from '../../utils/move';
import { Column, Row } from '../layout/Flex';
import { Caption } from '../typography/Caption';
import { Typography } from '../typography/Typography';

const RAIL_WIDTH = 18;

interface AddressRouteProps {
  move: Omit<MoveFields, 'effectiveDate'> & { effectiveDate?: string };
  /** Controls at the end of the "From" and "To" captions. */
  actions?: { currentAddress: ReactNode; newAddress: ReactNode };
}

/** Names the countries only for a move between two. */
export function AddressRoute({
  move: { currentAddress, newAddress, effectiveDate, endDate },
  actions,
}: AddressRouteProps) {
  const { t } = useTranslation('request');
  const { colors } = useTheme();
  const { formatDate } = useFormatters();
  const { listAddressParts, formatAddress } = useAddressText();
  const [destinationHeading, ...destinationParts] = listAddressParts(
    newAddress,
    { includeCountry: newAddress.country !== currentAddress.country },
  );
  const formatPhrase = (field: 'effectiveDate' | 'endDate', date: string) =>
    makeSpacesNonBreaking(t(`route.${field}`, { date: formatDate(date) }));
  const dates = [
    effectiveDate && formatPhrase('effectiveDate', effectiveDate),
    endDate && formatPhrase('endDate', endDate),
  ];
  const destinationDetails = [
    destinationParts.join(', '),
    dates.filter(Boolean).join(' '),
  ]
    .filter(Boolean)
    .join(' · ');
  const { fontScale } = useWindowDimensions();
  // The markers and the controls are centred on their caption's line.
  const captionHeight = typography.caption.lineHeight * fontScale;
  const markerStyle = { marginTop: (captionHeight - RAIL_WIDTH) / 2 };
  const actionStyle = [
    styles.action,
    { top: (captionHeight - sizes.touchTarget) / 2 },
  ];

  return (
    <View>
      <Row gap="md" align="stretch">
        <View style={[styles.rail, markerStyle]}>
          <View
            style={[styles.origin, { borderColor: colors.secondaryText }]}
          />
          <View style={styles.connector}>
            <Svg
              width={RAIL_WIDTH}
              height="100%"
              style={StyleSheet.absoluteFill}
            >
              <Line
                x1="50%"
                x2="50%"
                y1={2}
                y2="100%"
                stroke={colors.secondaryText}
                strokeWidth={2}
                strokeLinecap="round"
                strokeDasharray="0.1 5"
              />
            </Svg>
          </View>
        </View>
        <Column accessible fill style={styles.originText}>
          <Caption>{t('route.from')}</Caption>
          <Typography>{formatAddress(currentAddress, newAddress)}</Typography>
        </Column>
        <View style={actionStyle}>{actions?.currentAddress}</View>
      </Row>
      <Row gap="md" align="stretch">
        <MapPin size={RAIL_WIDTH} color={colors.link} style={markerStyle} />
        <Column accessible fill>
          <Caption>{t('route.to')}</Caption>
          <Typography variant="strong">{destinationHeading}</Typography>
          {destinationDetails !== '' && (
            <Typography>{destinationDetails}</Typography>
          )}
        </Column>
        <View style={actionStyle}>{actions?.newAddress}</View>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { width: RAIL_WIDTH, alignItems: 'center' },
  origin: {
    width: 10,
    height: 10,
    marginTop: spacing.xs,
    borderRadius: 5,
    borderWidth: 2,
  },
  connector: { flex: 1, alignSelf: 'stretch', marginVertical: 3 },
  action: { position: 'absolute', right: 0 },
  originText: { paddingBottom: spacing.md },
});
