import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components';
import { useErrorText } from '../../../hooks/useErrorText';
import { useAddressFormats } from '../../../hooks/useReferenceData';
import { useAppSelector } from '../../../redux/hooks';
import { isSameAddress } from '../../../utils/address';
import { findAddressFormat } from '../../../utils/address-format';
import { completeAddress } from './address-values';
import { AddressStep } from './AddressStep';
import { EffectiveDateField } from './EffectiveDateField';
import { useEffectiveDate } from './useEffectiveDate';

export function NewAddressStep() {
  const { t } = useTranslation('newRequest');
  const { getFieldErrorText } = useErrorText();
  const { effectiveDate, error: dateError } = useEffectiveDate();
  const [isDateValidated, setIsDateValidated] = useState(false);
  const isCopy = useAppSelector(state => state.draft.origin.kind === 'copy');
  const { addressFormats } = useAddressFormats();
  const isUnchanged = useAppSelector(({ draft }) => {
    const format = findAddressFormat(addressFormats, draft.newAddress.country);
    const newAddress = completeAddress(draft.newAddress, format);
    return isSameAddress(draft.currentAddress, newAddress);
  });
  // A date that has fallen out of range is reported at once, and a missing one only after Next.
  const showsDateError = isDateValidated || effectiveDate !== '';

  return (
    <AddressStep
      name="newAddress"
      blockingError={
        isUnchanged ? getFieldErrorText('same_address') : undefined
      }
      banners={
        isCopy && (
          <Banner icon={Copy} tone="success" message={t('address.copied')} />
        )
      }
      extraField={{
        element: (
          <EffectiveDateField error={showsDateError ? dateError : undefined} />
        ),
        // In a copy, the date is all that is left to confirm.
        position: isCopy ? 'start' : 'end',
        validate() {
          setIsDateValidated(true);
          return dateError === undefined;
        },
      }}
    />
  );
}
