import type { TFunction } from 'i18next';
import Ban from 'lucide-react-native/icons/ban';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Replace from 'lucide-react-native/icons/replace';
import type { MoveMembership } from '../../types/api';
import { getMoveEnding } from '../../utils/move';
import type { StatusAppearance } from './StatusBadge';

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

const endingAppearances = {
  recalled: { icon: Ban, tone: 'danger' },
  cancelled: { icon: Ban, tone: 'neutral' },
  replaced: { icon: Replace, tone: 'neutral' },
} as const;

/** Returns the badge for what has ended a request's effect. */
export function getMoveEndBadge(
  request: MoveMembership,
  t: TFunction<'admin'>,
): LabelledBadge | undefined {
  const ending = getMoveEnding(request);
  return ending && { label: t(`move.${ending}`), ...endingAppearances[ending] };
}

export function listMoveBadges(
  request: MoveMembership,
  t: TFunction<'admin'>,
): LabelledBadge[] {
  return [getMoveLinkBadge(request, t), getMoveEndBadge(request, t)].filter(
    badge => badge !== undefined,
  );
}
