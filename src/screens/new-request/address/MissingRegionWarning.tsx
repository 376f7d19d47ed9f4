import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldMessage } from '../../../components';
import type { AddressValues } from '../../../redux/draft/draft';
import type { AddressFormat } from '../../../types/api';
import { isRegionMissing } from '../../../utils/address';
import type { AddressForm } from './useAddressForm';

interface MissingRegionWarningProps {
  control: AddressForm['control'];
  format: AddressFormat;
}

/** Appears once the city and the postal code are entered, so that a blank form has no warning. */
export function MissingRegionWarning({
  control,
  format,
}: MissingRegionWarningProps) {
  const { t } = useTranslation('newRequest');
  const isVisible = useWatch({
    control,
    compute: (values: AddressValues) =>
      values.city !== '' &&
      values.postalCode !== '' &&
      isRegionMissing(values, format),
  });

  return isVisible ? (
    <FieldMessage tone="warning" message={t('address.missingRegion')} />
  ) : null;
}
