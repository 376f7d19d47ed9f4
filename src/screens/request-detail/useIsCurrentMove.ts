import { useAppSelector } from '../../redux/hooks';
import type { Request } from '../../types/api';
import { isInEffect, isSameMove } from '../../utils/move';

/** Whether `request` is of the latest move that stands, which alone the server extends and corrects. */
export function useIsCurrentMove(request: Request): boolean {
  return useAppSelector(state =>
    isSameMove(request, state.requestCache.list?.find(isInEffect) ?? request),
  );
}
