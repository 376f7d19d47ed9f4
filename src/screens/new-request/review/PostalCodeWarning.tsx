import { useTranslation } from 'react-i18next';
import { FieldMessage } from '../../../components';
import { useAddressFormats } from '../../../hooks/useReferenceData';
import type { Address } from '../../../types/api';
import { isUnusualPostalCode } from '../../../utils/address';
import { findAddressFormat } from '../../../utils/address-format';

/** Repeats the field's hint, which a user who goes straight from the field to Next never sees. */
export function PostalCodeWarning({ address }: { address: Address }) {
  const { t } = useTranslation('newRequest');
  const { addressFormats } = useAddressFormats();
  const format = findAddressFormat(addressFormats, address.country);

  if (!format || !isUnusualPostalCode(address.postalCode, format)) {
    return null;
  }
  return (
    <FieldMessage
      tone="warning"
      message={t('review.unusualPostalCode', {
        code: address.postalCode,
        example: format.postalCodeExample,
      })}
    />
  );
}
