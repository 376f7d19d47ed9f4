import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Typography } from '../../components';
import {
  getDisplayStatus,
  HouseholdLine,
  MoveProgress,
  StatusBadge,
  useProgressCounts,
} from '../../components/request';
import { useAddressText } from '../../hooks/useAddressText';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatters } from '../../i18n';
import { spacing } from '../../themes';
import type { Address, Request } from '../../types/api';
import type { MoveRow } from '../../utils/move';
import { listMemberNames } from '../../utils/request';

interface MoveSummaryProps {
  request: Request;
  notices: MoveRow[];
}

/** For an approved request. */
export function MoveSummary({ request, notices }: MoveSummaryProps) {
  const { t } = useTranslation('request');
  const { formatDate } = useFormatters();
  const { listAddressParts } = useAddressText();
  const { currentAddress, newAddress, endDate } = request;
  const date = formatDate(request.effectiveDate);
  const status = getDisplayStatus(request);
  const includeCountry = currentAddress.country !== newAddress.country;
  const formatAddress = (address: Address) =>
    listAddressParts(address, { includeCountry }).join(', ');
  const countTexts = useProgressCounts(notices).map(({ text }) => text);
  useAnnouncement([t(`status.${status}`), ...countTexts].join('. '));

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <StatusBadge status={status} />
        <Typography variant="caption" color="secondary" selectable>
          {request.referenceCode}
        </Typography>
      </View>
      <View accessible>
        <Typography variant="caption" color="secondary">
          {t('move.origin', { address: formatAddress(currentAddress) })}
        </Typography>
        <Typography variant="strong">{formatAddress(newAddress)}</Typography>
        <Typography variant="caption" color="secondary">
          {endDate
            ? t('move.period', { date, endDate: formatDate(endDate) })
            : t('move.effectiveDate', { date })}
        </Typography>
      </View>
      <HouseholdLine memberNames={listMemberNames(request)} />
      <MoveProgress notices={notices} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
