import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Clock from 'lucide-react-native/icons/clock';
import Replace from 'lucide-react-native/icons/replace';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';
import { useFormatters } from '../../i18n';
import type { RootScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../redux/hooks';
import type { Request } from '../../types/api';
import { isInEffect, isSameMove } from '../../utils/move';
import { isOpenStatus } from '../../utils/request';

/** Says that the move of `request` was cancelled or corrected, or that a correction waits for its review. */
export function MoveBanner({ request }: { request: Request }) {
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
