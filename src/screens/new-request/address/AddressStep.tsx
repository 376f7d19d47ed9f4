import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { shallowEqual } from 'react-redux';
import {
  Button,
  Column,
  FieldMessage,
  QueryPlaceholder,
  Skeleton,
  SkeletonGroup,
} from '../../../components';
import { useAddressFormats } from '../../../hooks';
import { useLanguage } from '../../../i18n';
import type { AddressName, AddressValues } from '../../../redux/draft/draft';
import { addressChanged } from '../../../redux/draft/draft-slice';
import { useAppSelector, useAppStore } from '../../../redux/hooks';
import { radii, sizes } from '../../../themes';
import { ADDRESS_FIELDS } from '../../../utils/address';
import { findAddressFormat } from '../../../utils/address-format';
import { StepScreen, useStepScroll } from '../StepScreen';
import { useStepNavigation } from '../useStepNavigation';
import {
  changeCountry,
  completeAddress,
  listFieldsInOrder,
} from './address-values';
import { AddressFields, type AddressInputs } from './AddressFields';
import { OptionField } from './OptionField';
import { listCountryOptions } from './options';
import { useAddressSchema } from './validation';

interface AddressStepProps {
  name: AddressName;
  banners: ReactNode;
  /** Further fields, below the address. */
  children?: ReactNode;
  /** Runs on Next, and false keeps the user on the step. */
  validateChildren?: () => boolean;
  /** Disables Next, and is shown beside it. */
  blockingError?: string;
  onComplete?: (values: AddressValues) => void;
}

/** The draft holds the values. The step holds only whether errors are shown. */
export function AddressStep({
  name,
  banners,
  children,
  validateChildren,
  blockingError,
  onComplete,
}: AddressStepProps) {
  const { t } = useTranslation('newRequest');
  const store = useAppStore();
  const language = useLanguage();
  const { nextLabel, goToNextStep, differingField } = useStepNavigation();
  const { addressFormats, error, refetch } = useAddressFormats();
  const schema = useAddressSchema();
  const country = useAppSelector(state => state.draft[name].country);
  const format = findAddressFormat(addressFormats, country);
  const scroll = useStepScroll();
  const inputs = useRef<AddressInputs>({});
  const [isValidated, setIsValidated] = useState(false);
  const countryOptions = useMemo(
    () => listCountryOptions(addressFormats ?? [], language, country),
    [addressFormats, country, language],
  );

  useEffect(() => {
    if (differingField) {
      inputs.current[differingField]?.focus();
    }
  }, [differingField]);

  const getValues = () => store.getState().draft[name];
  const saveValues = (values: AddressValues) =>
    store.dispatch(addressChanged({ name, values }));

  function selectCountry(selectedCountry: string) {
    const selectedFormat = findAddressFormat(addressFormats, selectedCountry);
    if (selectedFormat) {
      saveValues(changeCountry(getValues(), selectedFormat));
      setIsValidated(false);
    }
  }

  function submitStep() {
    setIsValidated(true);
    const areChildrenValid = validateChildren?.() ?? true;
    const values = completeAddress(getValues(), format);
    // Saving sets `isEdited`, which Next on a blank form must leave false.
    if (!shallowEqual(values, getValues())) {
      saveValues(values);
    }

    const result = schema.safeParse(values);
    if (!result.success) {
      const errors = result.error.flatten().fieldErrors;
      const firstInvalid = listFieldsInOrder(format).find(
        field => errors[field],
      );
      if (errors.country || !firstInvalid) {
        scroll.scrollToStart();
      } else {
        inputs.current[firstInvalid]?.focus();
      }
      return;
    }
    Keyboard.dismiss();
    if (!areChildrenValid) {
      scroll.scrollToEnd();
      return;
    }
    saveValues(result.data);
    onComplete?.(result.data);
    goToNextStep();
  }

  if (addressFormats === undefined) {
    return (
      <StepScreen>
        <QueryPlaceholder query={{ error, refetch }}>
          <AddressSkeleton />
        </QueryPlaceholder>
      </StepScreen>
    );
  }
  return (
    <StepScreen
      scrollRef={scroll.ref}
      footer={
        <>
          <FieldMessage message={blockingError} />
          <Button
            label={nextLabel}
            disabled={blockingError !== undefined}
            onPress={submitStep}
          />
        </>
      }
    >
      {banners}
      <OptionField
        label={t('address.country')}
        value={countryOptions.find(({ value }) => value === country)?.label}
        placeholder={t('address.chooseCountry')}
        error={isValidated && !format ? t('address.chooseCountry') : undefined}
        searchLabel={t('address.searchCountries')}
        options={countryOptions}
        selectedValue={country}
        onSelect={selectCountry}
      />
      <AddressFields
        name={name}
        format={format}
        schema={isValidated ? schema : undefined}
        inputs={inputs}
      />
      {children}
    </StepScreen>
  );
}

function AddressSkeleton() {
  return (
    <SkeletonGroup gap="lg">
      {ADDRESS_FIELDS.map(field => (
        <Column key={field} gap="sm">
          <Skeleton width={110} height={14} />
          <Skeleton height={sizes.input} radius={radii.input} />
        </Column>
      ))}
    </SkeletonGroup>
  );
}
