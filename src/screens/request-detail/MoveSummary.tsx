import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Caption, Card, Row, Typography } from '../../components';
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
    <Card gap={10}>
      <Row wrap gap="sm" justify="space-between">
        <StatusBadge status={status} />
        <Caption selectable>{request.referenceCode}</Caption>
      </Row>
      <View accessible>
        <Caption>
          {t('move.origin', { address: formatAddress(currentAddress) })}
        </Caption>
        <Typography variant="strong">{formatAddress(newAddress)}</Typography>
        <Caption>
          {endDate
            ? t('move.period', { date, endDate: formatDate(endDate) })
            : t('move.effectiveDate', { date })}
        </Caption>
      </View>
      <HouseholdLine memberNames={listMemberNames(request)} />
      <MoveProgress notices={notices} />
    </Card>
  );
}
