import { useAppSelector } from '../../redux/hooks';
import type { Request } from '../../types/api';
import { isInEffect, isSameMove } from '../../utils/move';

/** Whether `request` belongs to the latest move in effect. The server extends and corrects no other. */
export function useIsCurrentMove(request: Request): boolean {
  return useAppSelector(state =>
    isSameMove(request, state.requestCache.list?.find(isInEffect) ?? request),
  );
}
