import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useMemo } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { shallowEqual } from 'react-redux';
import type { AddressName, AddressValues } from '../../../redux/draft/draft';
import { addressChanged } from '../../../redux/draft/draft-slice';
import { useAppStore } from '../../../redux/hooks';
import type { AddressFormat } from '../../../types/api';
import { createAddressSchema } from '../../../utils/schemas';

export type AddressForm = UseFormReturn<AddressValues>;

export function useAddressSchema(formats: AddressFormat[] | undefined) {
  return useMemo(
    () => createAddressSchema(formats?.map(({ country }) => country) ?? []),
    [formats],
  );
}

/** A form that mirrors one address of the draft. Neither direction re-renders the caller per keystroke. */
export function useAddressForm(
  name: AddressName,
  formats: AddressFormat[] | undefined,
): AddressForm {
  const store = useAppStore();
  const form = useForm({
    defaultValues: store.getState().draft[name],
    resolver: standardSchemaResolver(useAddressSchema(formats)),
    // The order of the fields depends on the country, so the step moves the focus itself.
    shouldFocusError: false,
  });
  const { subscribe, getValues, reset } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => {
          if (!shallowEqual(values, store.getState().draft[name])) {
            store.dispatch(addressChanged({ name, values: { ...values } }));
          }
        },
      }),
    [name, store, subscribe],
  );

  // The draft also changes by a prefill, a choice of country, and a Change link's copy of the step.
  useFocusEffect(
    useCallback(() => {
      let loadedValues: AddressValues | undefined;
      function loadDraftValues() {
        const values = store.getState().draft[name];
        if (values !== loadedValues && !shallowEqual(values, getValues())) {
          reset(values);
        }
        loadedValues = values;
      }
      loadDraftValues();
      return store.subscribe(loadDraftValues);
    }, [getValues, name, reset, store]),
  );

  return form;
}
