import { useEffect, type ReactNode } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';
import {
  Button,
  Column,
  ErrorState,
  FieldMessage,
  Skeleton,
  SkeletonGroup,
} from '../../../components';
import { useErrorText } from '../../../hooks/useErrorText';
import { useAddressFormats } from '../../../hooks/useReferenceData';
import type { AddressName, AddressValues } from '../../../redux/draft/draft';
import { addressChanged } from '../../../redux/draft/draft-slice';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { radii, sizes, spacing } from '../../../themes';
import { ADDRESS_FIELDS } from '../../../utils/address';
import { findAddressFormat } from '../../../utils/address-format';
import { StepHeading } from '../StepHeading';
import { StepScreen } from '../StepScreen';
import { useStepNavigation } from '../useStepNavigation';
import { useStepScroll } from '../useStepScroll';
import {
  changeCountry,
  completeAddress,
  listFieldsInOrder,
} from './address-values';
import { AddressFields } from './AddressFields';
import { CountryField } from './CountryField';
import { useAddressForm } from './useAddressForm';

interface AddressStepProps {
  name: AddressName;
  banners: ReactNode;
  /** A further field. `validate` runs on Next, and false keeps the user on the step. */
  extraField?: {
    element: ReactNode;
    validate: () => boolean;
  };
  /** Disables Next, and is shown beside it. */
  blockingError?: string;
  onComplete?: (values: AddressValues) => void;
}

export function AddressStep({
  name,
  banners,
  extraField,
  blockingError,
  onComplete,
}: AddressStepProps) {
  const dispatch = useAppDispatch();
  const { getErrorText } = useErrorText();
  const { nextLabel, goToNextStep, differingField } = useStepNavigation();
  const { addressFormats, error, refetch } = useAddressFormats();
  const form = useAddressForm(name, addressFormats);
  const country = useAppSelector(state => state.draft[name].country);
  const format = findAddressFormat(addressFormats, country);
  const scroll = useStepScroll();
  const { setFocus } = form;

  useEffect(() => {
    if (differingField) {
      setFocus(differingField);
    }
  }, [differingField, setFocus]);

  function selectCountry(selectedCountry: string) {
    const selectedFormat = findAddressFormat(addressFormats, selectedCountry);
    if (selectedFormat) {
      const values = changeCountry(form.getValues(), selectedFormat);
      dispatch(addressChanged({ name, values }));
    }
  }

  function completeStep(values: AddressValues) {
    dispatch(addressChanged({ name, values }));
    onComplete?.(values);
    goToNextStep();
  }

  function revealFirstError(errors: FieldErrors<AddressValues>) {
    const firstInvalid = listFieldsInOrder(format).find(field => errors[field]);
    if (errors.country || !firstInvalid) {
      scroll.scrollToStart();
    } else {
      form.setFocus(firstInvalid);
    }
  }

  function submitStep() {
    const { region, postalCode } = completeAddress(form.getValues(), format);
    form.setValue('region', region);
    form.setValue('postalCode', postalCode);
    const isExtraFieldValid = extraField?.validate() ?? true;
    return form.handleSubmit(values => {
      Keyboard.dismiss();
      if (isExtraFieldValid) {
        completeStep(values);
      } else {
        scroll.scrollToEnd();
      }
    }, revealFirstError)();
  }

  if (addressFormats === undefined) {
    return (
      <StepScreen>
        <StepHeading />
        {error ? (
          <ErrorState message={getErrorText(error)} onRetry={refetch} />
        ) : (
          <AddressSkeleton />
        )}
      </StepScreen>
    );
  }
  return (
    <StepScreen
      scrollRef={scroll.ref}
      footer={
        <>
          {blockingError && <FieldMessage message={blockingError} />}
          <Button
            label={nextLabel}
            disabled={blockingError !== undefined}
            onPress={submitStep}
          />
        </>
      }
    >
      <StepHeading />
      {banners}
      <CountryField
        control={form.control}
        formats={addressFormats}
        onSelect={selectCountry}
      />
      <AddressFields form={form} format={format} />
      {extraField?.element}
    </StepScreen>
  );
}

function AddressSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      {ADDRESS_FIELDS.map(field => (
        <Column key={field} gap="sm">
          <Skeleton width={110} height={14} />
          <Skeleton height={sizes.input} radius={radii.input} />
        </Column>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg },
});
