import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../../hooks/useErrorText';
import { useAddressFormats } from '../../../hooks/useReferenceData';
import { useAppSelector } from '../../../redux/hooks';
import { isSameAddress } from '../../../utils/address';
import { useAddressSchema } from '../address/useAddressForm';
import { useEffectiveDate } from '../address/useEffectiveDate';
import { useEndDate } from '../address/useEndDate';

/**
 * Returns why the addresses or the dates cannot be submitted. The user can leave a Change link's
 * step by the back gesture, and a saved date can fall out of range.
 */
export function useAddressError(): string | undefined {
  const { t } = useTranslation('newRequest');
  const { getFieldErrorText } = useErrorText();
  const { addressFormats } = useAddressFormats();
  const schema = useAddressSchema(addressFormats);
  const { error: dateError } = useEffectiveDate();
  const { error: endDateError } = useEndDate();

  const addressError = useAppSelector(({ draft }) => {
    const invalidName = (['currentAddress', 'newAddress'] as const).find(
      name => addressFormats && !schema.safeParse(draft[name]).success,
    );
    if (invalidName) {
      return t(`validation.${invalidName}`);
    }
    return isSameAddress(draft.currentAddress, draft.newAddress)
      ? getFieldErrorText('same_address')
      : undefined;
  });
  return addressError ?? dateError ?? endDateError;
}
