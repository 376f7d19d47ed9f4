import Calendar from 'lucide-react-native/icons/calendar';
import Landmark from 'lucide-react-native/icons/landmark';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  Caption,
  Card,
  Column,
  Divider,
  Row,
  StepSegments,
  Typography,
} from '../../components';
import {
  AddressRoute,
  statusAppearances,
  StatusBadge,
} from '../../components/request';
import { usePeopleText } from '../../hooks/usePeopleText';
import { useRequestDetail } from '../../hooks/useRequests';
import { useFormatters } from '../../i18n';
import { useTheme } from '../../themes';
import type { RequestStatus } from '../../types/api';
import { isolateText } from '../../utils/bidi';
import { countInstitutions } from '../../utils/request';
import { useRequestLabel, type RequestCardProps } from './useRequestLabel';

const ALL_LABELS_MIN_WIDTH = 350;

/** A request that is open or rejected. */
export function CurrentRequestCard({ request, onPress }: RequestCardProps) {
  const { t } = useTranslation('home');
  const { t: translateRequest } = useTranslation('request');
  const { colors } = useTheme();
  const { formatDate, formatInlineDateTime } = useFormatters();
  const label = useRequestLabel(request);
  // Caches the detail, so that this card opens offline.
  useRequestDetail(request.id);
  const { status, endDate } = request;
  const date = formatDate(request.effectiveDate);
  const householdText = usePeopleText().describeHousehold(request);
  const details = [
    {
      Icon: Calendar,
      text: endDate
        ? t('card.period', { date, endDate: formatDate(endDate) })
        : t('card.effectiveDate', { date }),
    },
    {
      Icon: Landmark,
      text: translateRequest('institutionCount', {
        count: countInstitutions(request),
      }),
    },
    ...(householdText ? [{ Icon: Users, text: householdText }] : []),
  ];

  return (
    <Card
      stripe={statusAppearances[status].tone}
      label={label}
      onPress={onPress}
      gap="lg"
    >
      <Row wrap gap="sm" justify="space-between">
        <StatusBadge status={status} />
        <Caption>
          {t('card.submitted', {
            time: formatInlineDateTime(request.submittedAt),
          })}
        </Caption>
      </Row>
      {request.correctsRequestId && (
        <Typography variant="strong">{t('card.correction')}</Typography>
      )}
      {request.extendsRequestId && (
        <Typography variant="strong">{t('card.extension')}</Typography>
      )}
      <AddressRoute
        currentAddress={request.currentAddress}
        newAddress={request.newAddress}
      />
      {status === 'rejected' ? (
        <Column gap="xs">
          <Typography
            numberOfLines={2}
          >{`“${isolateText(request.adminNote ?? '')}”`}</Typography>
          <Typography variant="label" color="danger">
            {t('card.rejected')}
          </Typography>
        </Column>
      ) : (
        <RequestProgress status={status} />
      )}
      <Divider />
      <Row wrap gap="sm" justify="space-between">
        {details.map(({ Icon, text }) => (
          <View key={text} style={styles.detail}>
            <Icon size={16} color={colors.secondaryText} />
            <Caption style={styles.detailText}>{text}</Caption>
          </View>
        ))}
      </Row>
    </Card>
  );
}

const steps = ['submitted', 'inReview', 'approved', 'notified'] as const;

function RequestProgress({ status }: { status: RequestStatus }) {
  const { t } = useTranslation('home');
  const { width, fontScale } = useWindowDimensions();
  const currentStep = status === 'in_review' ? 'inReview' : 'submitted';
  const stepNumber = steps.indexOf(currentStep) + 1;
  const stepName = t(`progress.${currentStep}`);

  return (
    <Column gap="sm">
      <StepSegments
        count={steps.length}
        completedCount={stepNumber}
        thickness={6}
        label={t('progress.label', { step: stepName })}
      />
      <Row aria-hidden gap={5} align="stretch">
        {width / fontScale >= ALL_LABELS_MIN_WIDTH ? (
          steps.map(step => (
            <Typography
              key={step}
              variant="tab"
              color={step === currentStep ? 'primary' : 'secondary'}
              style={styles.label}
            >
              {t(`progress.${step}`)}
            </Typography>
          ))
        ) : (
          <Typography variant="tab" style={styles.label}>
            {t('progress.position', {
              stepNumber,
              stepCount: steps.length,
              step: stepName,
            })}
          </Typography>
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  detail: { flexDirection: 'row', alignItems: 'center', gap: 6, flexShrink: 1 },
  detailText: { flexShrink: 1 },
  label: { flex: 1 },
});
