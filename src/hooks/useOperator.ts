import { useGetOperatorQuery } from '../redux/api';
import { useAppSelector } from '../redux/hooks';
import { useServices } from './useServices';

/** `operator` is undefined until it has loaded once in this session. `privacyUrl` is then the server's own page. */
export function useOperator() {
  const { config } = useServices();
  const { data, error, isFetching, refetch } = useGetOperatorQuery(undefined, {
    // The operator can change the retention rule while the app stays open.
    refetchOnMountOrArgChange: true,
  });
  const cached = useAppSelector(state => state.referenceCache.operator);
  const operator = data ?? cached;

  return {
    operator,
    privacyUrl: operator?.privacyUrl ?? `${config.apiUrl}/privacy`,
    hasFailed: error !== undefined && !isFetching,
    refetch,
  };
}
