import type { TFunction } from 'i18next';
import Ban from 'lucide-react-native/icons/ban';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Replace from 'lucide-react-native/icons/replace';
import type { StatusAppearance } from '../../components/request';
import type { MoveMembership } from '../../types/api';

export type LabelledBadge = StatusAppearance & { label: string };

/** Returns the badges for how a request is linked to its move, and for what has ended it. */
export function listMoveBadges(
  request: MoveMembership,
  t: TFunction<'admin'>,
): LabelledBadge[] {
  const badges: LabelledBadge[] = [];
  if (request.correctsRequestId) {
    badges.push({ label: t('move.correction'), icon: Pencil, tone: 'info' });
  }
  if (request.extendsRequestId) {
    badges.push({ label: t('move.extension'), icon: ListPlus, tone: 'info' });
  }
  if (request.isRecalled) {
    badges.push({ label: t('move.recalled'), icon: Ban, tone: 'danger' });
  } else if (request.cancelledAt) {
    badges.push({ label: t('move.cancelled'), icon: Ban, tone: 'neutral' });
  } else if (request.replacedByRequestId) {
    badges.push({ label: t('move.replaced'), icon: Replace, tone: 'neutral' });
  }
  return badges;
}
