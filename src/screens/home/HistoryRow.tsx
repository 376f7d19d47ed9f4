import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Caption, Card, Chevron, Column, Typography } from '../../components';
import {
  getDisplayStatus,
  statusAppearances,
  StatusBadge,
} from '../../components/request';
import { useFormatters } from '../../i18n';
import { spacing, useTheme } from '../../themes';
import { formatStreet } from '../../utils/address-format';
import { joinIsolated } from '../../utils/bidi';
import { getMoveEnding } from '../../utils/move';
import { countInstitutions } from '../../utils/request';
import { useRequestLabel, type RequestCardProps } from './useRequestLabel';

export function HistoryRow({ request, onPress }: RequestCardProps) {
  const { t } = useTranslation('request');
  const { colors } = useTheme();
  const { day, month, year } = useFormatters().formatDateParts(
    request.submittedAt,
  );
  const label = useRequestLabel(request);
  const { newAddress } = request;
  const status = getDisplayStatus(request);
  const details = [
    newAddress.city,
    t('institutionCount', { count: countInstitutions(request) }),
  ];
  const ending = getMoveEnding(request);
  const endingText = ending && t(`move.${ending}.title`);

  return (
    <Card
      stripe={statusAppearances[status].tone}
      label={endingText ? `${label}. ${endingText}` : label}
      onPress={onPress}
      style={styles.card}
    >
      <View style={[styles.date, { borderColor: colors.border }]}>
        <Typography variant="heading" role="none">
          {day}
        </Typography>
        <Caption maxFontSizeMultiplier={1.5}>{month}</Caption>
        <Caption maxFontSizeMultiplier={1.5}>{year}</Caption>
      </View>
      <Column fill>
        <Typography variant="strong" numberOfLines={2}>
          {formatStreet(newAddress)}
        </Typography>
        <Caption style={styles.details}>
          {endingText ?? joinIsolated(details, ' · ')}
        </Caption>
        <StatusBadge status={status} />
      </Column>
      <Chevron />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.md,
  },
  date: {
    minWidth: 52,
    alignItems: 'center',
    paddingRight: spacing.md,
    borderRightWidth: 1,
  },
  details: { marginBottom: 6 },
});
