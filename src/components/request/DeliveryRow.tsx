import Ban from 'lucide-react-native/icons/ban';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Phone from 'lucide-react-native/icons/phone';
import Replace from 'lucide-react-native/icons/replace';
import SearchX from 'lucide-react-native/icons/search-x';
import Send from 'lucide-react-native/icons/send';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n';
import type { InstitutionCategory, Notification } from '../../types/api';
import { Badge } from '../badges/Badge';
import { getDelivery, type DeliveryState } from './delivery-state';
import { InstitutionRow } from './InstitutionRow';
import type { StatusAppearance } from './StatusBadge';

const deliveryAppearances: Record<DeliveryState, StatusAppearance> = {
  sending: { icon: Clock, tone: 'warning' },
  retrying: { icon: Clock, tone: 'warning' },
  sent: { icon: Send, tone: 'info' },
  unconfirmed: { icon: Send, tone: 'info' },
  bounced: { icon: CircleAlert, tone: 'danger' },
  superseded: { icon: Replace, tone: 'neutral' },
  reminded: { icon: Send, tone: 'info' },
  sorted: { icon: UserCheck, tone: 'neutral' },
  cancelled: { icon: Ban, tone: 'neutral' },
  cancellation_queued: { icon: Clock, tone: 'warning' },
  cancellation_sent: { icon: Ban, tone: 'neutral' },
  cancellation_failed: { icon: CircleAlert, tone: 'danger' },
  failed: { icon: CircleAlert, tone: 'danger' },
  updated: { icon: CheckCheck, tone: 'success' },
  customer_not_found: { icon: SearchX, tone: 'warning' },
  contact_required: { icon: Phone, tone: 'warning' },
};

export function DeliveryBadge({ state }: { state: DeliveryState }) {
  const { t } = useTranslation('request');
  return (
    <Badge
      label={t(`delivery.${state}.label`)}
      {...deliveryAppearances[state]}
    />
  );
}

interface DeliveryRowProps {
  institution: { name: string; category?: InstitutionCategory };
  notification: Notification;
  /** Overrides the state of `notification`. */
  state?: DeliveryState;
  /** Whom the notice names. It precedes the state's text. */
  peopleText?: string;
  right?: ReactNode;
}

export function DeliveryRow({
  institution,
  notification,
  state = getDelivery(notification).state,
  peopleText,
  right,
}: DeliveryRowProps) {
  const { t } = useTranslation('request');
  const { formatInlineDateTime } = useFormatters();
  const { at } = getDelivery(notification);
  const time = at ? formatInlineDateTime(at) : '';

  return (
    <InstitutionRow
      institution={institution}
      detail={[peopleText, t(`delivery.${state}.detail`, { time })]
        .filter(Boolean)
        .join('\n')}
      right={right}
      badge={<DeliveryBadge state={state} />}
    />
  );
}
