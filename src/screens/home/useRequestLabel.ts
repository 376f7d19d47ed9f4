import { useTranslation } from 'react-i18next';
import { getDisplayStatus } from '../../components/request';
import { useFormatters } from '../../i18n';
import type { Request } from '../../types/api';
import { formatStreet } from '../../utils/address-format';

export interface RequestCardProps {
  request: Request;
  onPress: () => void;
}

/** The accessibility label of a request's card. */
export function useRequestLabel(request: Request): string {
  const { newAddress, submittedAt } = request;
  const { t } = useTranslation(['home', 'request']);
  const { formatDate } = useFormatters();
  return t('card.label', {
    status: t(`request:status.${getDisplayStatus(request)}`),
    address: `${formatStreet(newAddress)}, ${newAddress.city}`,
    date: formatDate(submittedAt),
  });
}
