import Calendar from 'lucide-react-native/icons/calendar';
import Landmark from 'lucide-react-native/icons/landmark';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import {
  Caption,
  Card,
  Column,
  Divider,
  IconText,
  Row,
  StepSegments,
  Typography,
} from '../../components';
import {
  AddressRoute,
  statusAppearances,
  StatusBadge,
} from '../../components/request';
import { usePeopleText, useRequestDetail } from '../../hooks';
import { useFormatters } from '../../i18n';
import type { RequestStatus } from '../../types/api';
import { isolateText } from '../../utils/bidi';
import { countInstitutions } from '../../utils/request';
import { useRequestLabel, type RequestCardProps } from './useRequestLabel';

const ALL_LABELS_MIN_WIDTH = 350;

/** A request that is open or rejected. */
export function CurrentRequestCard({ request, onPress }: RequestCardProps) {
  const { t } = useTranslation(['home', 'request']);
  const { formatDate, formatInlineDateTime } = useFormatters();
  const label = useRequestLabel(request);
  // Caches the detail, so that this card opens offline.
  useRequestDetail(request.id);
  const { status, currentAddress, newAddress, endDate } = request;
  const date = formatDate(request.effectiveDate);
  const householdText = usePeopleText().describeHousehold(request);
  const details = [
    [
      Calendar,
      endDate
        ? t('card.period', { date, endDate: formatDate(endDate) })
        : t('card.effectiveDate', { date }),
    ],
    [
      Landmark,
      t('request:institutionCount', { count: countInstitutions(request) }),
    ],
    [Users, householdText],
  ] as const;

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
      <AddressRoute move={{ currentAddress, newAddress }} />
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
        {details.map(
          ([icon, text]) =>
            text && (
              <IconText
                key={text}
                icon={icon}
                variant="caption"
                color="secondary"
              >
                {text}
              </IconText>
            ),
        )}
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
              fill
            >
              {t(`progress.${step}`)}
            </Typography>
          ))
        ) : (
          <Typography variant="tab" fill>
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
