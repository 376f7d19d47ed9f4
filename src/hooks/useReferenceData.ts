import {
  useListAddressFormatsQuery,
  useListInstitutionsQuery,
} from '../redux/api';
import { useAppSelector } from '../redux/hooks';

// In each hook, the list is undefined only until it has loaded once on this device.

export function useInstitutions() {
  const { data, error, refetch } = useListInstitutionsQuery();
  const cached = useAppSelector(state => state.referenceCache.institutions);
  return { institutions: data ?? cached, error, refetch };
}

export function useAddressFormats() {
  const { data, error, refetch } = useListAddressFormatsQuery();
  const cached = useAppSelector(state => state.referenceCache.addressFormats);
  return { addressFormats: data ?? cached, error, refetch };
}
