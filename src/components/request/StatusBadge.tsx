import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../themes';
import type { MoveMembership, RequestStatus } from '../../types/api';
import { Badge } from '../badges/Badge';

export interface StatusAppearance {
  icon: LucideIcon;
  tone: Tone;
}

type DisplayStatus = RequestStatus | 'cancelled';

/** An approved request keeps its status when its move is cancelled, so `cancelledAt` makes it `cancelled` here. */
export function getDisplayStatus({
  status,
  cancelledAt,
}: MoveMembership & { status: RequestStatus }): DisplayStatus {
  return status === 'approved' && cancelledAt ? 'cancelled' : status;
}

export const statusAppearances: Record<DisplayStatus, StatusAppearance> = {
  draft: { icon: Pencil, tone: 'neutral' },
  pending: { icon: Clock, tone: 'warning' },
  in_review: { icon: Eye, tone: 'info' },
  approved: { icon: CircleCheck, tone: 'success' },
  rejected: { icon: CircleAlert, tone: 'danger' },
  withdrawn: { icon: Undo2, tone: 'neutral' },
  cancelled: { icon: Ban, tone: 'neutral' },
};

export function StatusBadge({ status }: { status: DisplayStatus }) {
  const { t } = useTranslation('request');
  return <Badge label={t(`status.${status}`)} {...statusAppearances[status]} />;
}
