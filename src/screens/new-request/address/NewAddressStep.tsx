import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components';
import { useAddressFormats, useErrorText } from '../../../hooks';
import { selectIsCorrection } from '../../../redux/draft/draft-slice';
import { useAppSelector } from '../../../redux/hooks';
import { isSameAddress } from '../../../utils/address';
import { findAddressFormat } from '../../../utils/address-format';
import { completeAddress } from './address-values';
import { AddressStep } from './AddressStep';
import { DateFields } from './DateFields';
import { useDraftDates } from './validation';

export function NewAddressStep() {
  const { t } = useTranslation('newRequest');
  const { getFieldErrorText } = useErrorText();
  const { effectiveDate, endDate } = useDraftDates();
  const [isDateValidated, setIsDateValidated] = useState(false);
  const isCorrection = useAppSelector(selectIsCorrection);
  const { addressFormats } = useAddressFormats();
  const isUnchanged = useAppSelector(({ draft }) => {
    const format = findAddressFormat(addressFormats, draft.newAddress.country);
    const newAddress = completeAddress(draft.newAddress, format);
    return isSameAddress(draft.currentAddress, newAddress);
  });

  function validateDates() {
    setIsDateValidated(true);
    return !effectiveDate.error && !endDate.error;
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
      <DateFields isValidated={isDateValidated} />
    </AddressStep>
  );
}
