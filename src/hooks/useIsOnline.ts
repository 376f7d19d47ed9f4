import { useAppSelector } from '../redux/hooks';

export function useIsOnline(): boolean {
  return useAppSelector(state => state.network.isOnline);
}
