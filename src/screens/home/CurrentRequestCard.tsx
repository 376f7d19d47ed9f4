import Calendar from 'lucide-react-native/icons/calendar';
import Landmark from 'lucide-react-native/icons/landmark';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Caption,
  Card,
  Column,
  Divider,
  Row,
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
import type { Request } from '../../types/api';
import { isolateText } from '../../utils/bidi';
import { countInstitutions } from '../../utils/request';
import { RequestProgress } from './RequestProgress';
import { useRequestLabel } from './useRequestLabel';

interface CurrentRequestCardProps {
  request: Request;
  onPress: () => void;
}

/** A request that is open or rejected. */
export function CurrentRequestCard({
  request,
  onPress,
}: CurrentRequestCardProps) {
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
  const facts = [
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
        {facts.map(({ Icon, text }) => (
          <View key={text} style={styles.fact}>
            <Icon size={16} color={colors.secondaryText} />
            <Caption style={styles.factText}>{text}</Caption>
          </View>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', alignItems: 'center', gap: 6, flexShrink: 1 },
  factText: { flexShrink: 1 },
});
