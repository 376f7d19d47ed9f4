import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components';
import { useErrorText } from '../../../hooks/useErrorText';
import { useAddressFormats } from '../../../hooks/useReferenceData';
import { selectIsCorrection } from '../../../redux/draft/draft-slice';
import { useAppSelector } from '../../../redux/hooks';
import { isSameAddress } from '../../../utils/address';
import { findAddressFormat } from '../../../utils/address-format';
import { completeAddress } from './address-values';
import { AddressStep } from './AddressStep';
import { EffectiveDateField, EndDateField } from './DateFields';
import { useEffectiveDate, useEndDate } from './validation';

export function NewAddressStep() {
  const { t } = useTranslation('newRequest');
  const { getFieldErrorText } = useErrorText();
  const { effectiveDate, error: dateError } = useEffectiveDate();
  const { error: endDateError } = useEndDate();
  const [isDateValidated, setIsDateValidated] = useState(false);
  const isCorrection = useAppSelector(selectIsCorrection);
  const { addressFormats } = useAddressFormats();
  const isUnchanged = useAppSelector(({ draft }) => {
    const format = findAddressFormat(addressFormats, draft.newAddress.country);
    const newAddress = completeAddress(draft.newAddress, format);
    return isSameAddress(draft.currentAddress, newAddress);
  });
  // A date that has fallen out of range is reported at once, and a missing one only after Next.
  const showsDateError = isDateValidated || effectiveDate !== '';

  function validateDates() {
    setIsDateValidated(true);
    return dateError === undefined && endDateError === undefined;
  }

  return (
    <AddressStep
      name="newAddress"
      blockingError={
        isUnchanged ? getFieldErrorText('same_address') : undefined
      }
      banners={
        isCorrection && (
          <Banner
            icon={Pencil}
            tone="info"
            message={t('correction.introduction')}
          />
        )
      }
      validateChildren={validateDates}
    >
      <EffectiveDateField error={showsDateError ? dateError : undefined} />
      <EndDateField />
    </AddressStep>
  );
}
