import { useTranslation } from 'react-i18next';
import { FieldMessage } from '../../../components';
import { useAddressFormats } from '../../../hooks/useReferenceData';
import type { AddressName } from '../../../redux/draft/draft';
import { useAppSelector } from '../../../redux/hooks';
import { isRegionMissing, isUnusualPostalCode } from '../../../utils/address';
import { findAddressFormat } from '../../../utils/address-format';

/** Repeats the fields' hints, which a user who goes straight from a field to Next never sees. */
export function AddressWarnings({ name }: { name: AddressName }) {
  const { t } = useTranslation('newRequest');
  const { addressFormats } = useAddressFormats();
  const address = useAppSelector(state => state.draft[name]);
  const format = findAddressFormat(addressFormats, address.country);

  if (!format) {
    return null;
  }
  return (
    <>
      {isRegionMissing(address, format) && (
        <FieldMessage
          tone="warning"
          message={t(`review.missingRegion.${name}`, {
            label: t(`address.region.${format.regionLabel}`).toLowerCase(),
          })}
        />
      )}
      {isUnusualPostalCode(address.postalCode, format) && (
        <FieldMessage
          tone="warning"
          message={t(
            format.hasPostalCode
              ? 'review.unusualPostalCode'
              : 'review.unexpectedPostalCode',
            { code: address.postalCode, example: format.postalCodeExample },
          )}
        />
      )}
    </>
  );
}
