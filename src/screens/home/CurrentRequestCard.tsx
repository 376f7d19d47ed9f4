import Calendar from 'lucide-react-native/icons/calendar';
import Landmark from 'lucide-react-native/icons/landmark';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Divider, Typography } from '../../components';
import {
  AddressRoute,
  statusAppearances,
  StatusBadge,
} from '../../components/request';
import { usePeopleText } from '../../hooks/usePeopleText';
import { useRequestDetail } from '../../hooks/useRequests';
import { useFormatters } from '../../i18n';
import { spacing, useTheme } from '../../themes';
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
      style={styles.card}
    >
      <View style={styles.row}>
        <StatusBadge status={status} />
        <Typography variant="caption" color="secondary">
          {t('card.submitted', {
            time: formatInlineDateTime(request.submittedAt),
          })}
        </Typography>
      </View>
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
        <View style={styles.rejection}>
          <Typography
            numberOfLines={2}
          >{`“${isolateText(request.adminNote ?? '')}”`}</Typography>
          <Typography variant="label" color="danger">
            {t('card.rejected')}
          </Typography>
        </View>
      ) : (
        <RequestProgress status={status} />
      )}
      <Divider />
      <View style={styles.row}>
        {facts.map(({ Icon, text }) => (
          <View key={text} style={styles.fact}>
            <Icon size={16} color={colors.secondaryText} />
            <Typography
              variant="caption"
              color="secondary"
              style={styles.factText}
            >
              {text}
            </Typography>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  rejection: { gap: spacing.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  fact: { flexDirection: 'row', alignItems: 'center', gap: 6, flexShrink: 1 },
  factText: { flexShrink: 1 },
});
