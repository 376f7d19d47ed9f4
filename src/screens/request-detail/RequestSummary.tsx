import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import Ban from 'lucide-react-native/icons/ban';
import Clock from 'lucide-react-native/icons/clock';
import Replace from 'lucide-react-native/icons/replace';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Banner,
  Caption,
  Card,
  Column,
  IconDisc,
  Row,
  Typography,
} from '../../components';
import {
  AddressRoute,
  getDisplayStatus,
  HouseholdLine,
  MoveChanges,
  MoveProgress,
  statusAppearances,
  StatusBadge,
  useMoveChanges,
  useProgressCounts,
} from '../../components/request';
import { useAddressText, useAnnouncement } from '../../hooks';
import { useFormatters } from '../../i18n';
import type { RootScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../redux/hooks';
import type { Request, RequestVersion } from '../../types/api';
import { isInEffect, isSameMove, type MoveRow } from '../../utils/move';
import { isOpenStatus, listMemberNames } from '../../utils/request';

interface RequestSummaryProps {
  request: Request;
  notices: MoveRow[];
}

/** The top of the detail screen: the status, the admin's note and the addresses. */
export function RequestSummary({ request, notices }: RequestSummaryProps) {
  const { t } = useTranslation('request');
  const corrected = useAppSelector(state =>
    state.requestCache.list?.find(({ id }) => id === request.correctsRequestId),
  );
  const changes = useMoveChanges(corrected, request) ?? [];
  const isApproved = request.status === 'approved';

  return (
    <>
      <MoveBanner request={request} />
      {isApproved ? (
        <MoveSummary request={request} notices={notices} />
      ) : (
        <StatusSummary request={request} />
      )}
      {request.adminNote ? (
        <Card stripe="danger" gap="xs">
          <Caption>{t('detail.note')}</Caption>
          <Typography variant="regular" selectable>
            {request.adminNote}
          </Typography>
        </Card>
      ) : null}
      {!isApproved && changes.length > 0 && (
        <Card>
          <MoveChanges changes={changes} />
        </Card>
      )}
      {!isApproved && (
        <Card gap="md">
          <VersionAddresses version={request} />
        </Card>
      )}
    </>
  );
}

export function VersionAddresses({
  version,
}: {
  version: Request | RequestVersion;
}) {
  return (
    <>
      <AddressRoute move={version} />
      <HouseholdLine memberNames={listMemberNames(version)} />
    </>
  );
}

/** Says that the move of `request` was cancelled or corrected, or that a correction waits for its review. */
function MoveBanner({ request }: { request: Request }) {
  const { t } = useTranslation('request');
  const navigation =
    useNavigation<RootScreenProps<'RequestDetail'>['navigation']>();
  const { formatDate } = useFormatters();
  const openCorrection = useAppSelector(state =>
    state.requestCache.list?.find(
      other =>
        other.correctsRequestId &&
        isOpenStatus(other.status) &&
        isSameMove(other, request),
    ),
  );
  const { cancelledAt, isRecalled, replacedByRequestId } = request;
  const showRequest = (requestId: string) =>
    navigation.push('RequestDetail', { requestId });

  if (cancelledAt) {
    const cause = isRecalled ? 'recalled' : 'cancelled';
    return (
      <Banner
        icon={Ban}
        tone={isRecalled ? 'warning' : 'neutral'}
        title={t(`move.${cause}.title`)}
        message={t(`move.${cause}.message`, { date: formatDate(cancelledAt) })}
      />
    );
  }
  if (replacedByRequestId) {
    return (
      <Banner
        icon={Replace}
        tone="info"
        title={t('move.replaced.title')}
        message={t('move.replaced.message')}
        onPress={() => showRequest(replacedByRequestId)}
      />
    );
  }
  if (openCorrection && isInEffect(request)) {
    return (
      <Banner
        icon={Clock}
        tone="info"
        title={t('move.correcting.title')}
        message={t('move.correcting.message')}
        onPress={() => showRequest(openCorrection.id)}
      />
    );
  }
  return null;
}

/** For an approved request. */
function MoveSummary({ request, notices }: RequestSummaryProps) {
  const { t } = useTranslation('request');
  const { formatDate } = useFormatters();
  const { formatAddress } = useAddressText();
  const { currentAddress, newAddress, endDate } = request;
  const date = formatDate(request.effectiveDate);
  const status = getDisplayStatus(request);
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
          {t('move.origin', {
            address: formatAddress(currentAddress, newAddress),
          })}
        </Caption>
        <Typography variant="strong">
          {formatAddress(newAddress, currentAddress)}
        </Typography>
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

function summarizeStatus(
  { status, rejectReason }: Request,
  t: TFunction<'request'>,
): { title: string; message: string } {
  switch (status) {
    case 'rejected':
      return {
        title: t(
          rejectReason === 'needs_more_info'
            ? 'summary.rejected.needsMoreTitle'
            : 'summary.rejected.title',
        ),
        message: t('summary.rejected.message', {
          reason: t(`rejectReason.${rejectReason ?? 'other'}`),
        }),
      };
    case 'withdrawn':
      return { title: t('status.withdrawn'), message: t('summary.withdrawn') };
    case 'in_review':
      return { title: t('status.in_review'), message: t('summary.inReview') };
    default:
      return { title: t('status.pending'), message: t('summary.pending') };
  }
}

/** For a request that is not approved. */
function StatusSummary({ request }: { request: Request }) {
  const { t } = useTranslation('request');
  const { title, message } = summarizeStatus(request, t);
  useAnnouncement(`${title}. ${message}`);

  return (
    <Row gap="md" style={styles.summary}>
      <IconDisc size={52} {...statusAppearances[request.status]} />
      <Column fill>
        <Typography variant="heading">{title}</Typography>
        <Typography color="secondary">{message}</Typography>
        <Caption selectable>{request.referenceCode}</Caption>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { paddingBottom: 2 },
});
