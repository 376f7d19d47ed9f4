import type { TFunction } from 'i18next';
import Ban from 'lucide-react-native/icons/ban';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Replace from 'lucide-react-native/icons/replace';
import type { MoveMembership } from '../../types/api';
import type { StatusAppearance } from './status-appearance';

export type LabelledBadge = StatusAppearance & { label: string };

/** Returns the badge for how a request is linked to an earlier one of its move. */
export function getMoveLinkBadge(
  request: MoveMembership,
  t: TFunction<'admin'>,
): LabelledBadge | undefined {
  if (request.correctsRequestId) {
    return { label: t('move.correction'), icon: Pencil, tone: 'info' };
  }
  if (request.extendsRequestId) {
    return { label: t('move.extension'), icon: ListPlus, tone: 'info' };
  }
  return undefined;
}

/** Returns the badge for what has ended a request's effect. */
export function getMoveEndBadge(
  request: MoveMembership,
  t: TFunction<'admin'>,
): LabelledBadge | undefined {
  if (request.isRecalled) {
    return { label: t('move.recalled'), icon: Ban, tone: 'danger' };
  }
  if (request.cancelledAt) {
    return { label: t('move.cancelled'), icon: Ban, tone: 'neutral' };
  }
  if (request.replacedByRequestId) {
    return { label: t('move.replaced'), icon: Replace, tone: 'neutral' };
  }
  return undefined;
}

export function listMoveBadges(
  request: MoveMembership,
  t: TFunction<'admin'>,
): LabelledBadge[] {
  return [getMoveLinkBadge(request, t), getMoveEndBadge(request, t)].filter(
    badge => badge !== undefined,
  );
}
