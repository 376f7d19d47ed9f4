import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import {
  useCreateInstitutionMutation,
  useUpdateInstitutionMutation,
} from '../../../redux/api';
import { toApiError } from '../../../services/api/api-error';
import type { AdminInstitution } from '../../../types/api';
import {
  institutionSchema,
  type InstitutionValues,
} from './institution-schema';

const FIELD_NAMES = institutionSchema.keyof().options;

function toFormValues(institution?: AdminInstitution) {
  return {
    name: institution?.name ?? '',
    category: institution?.category,
    email: institution?.email ?? '',
    referenceLabel: institution?.referenceLabel ?? '',
  };
}

/** Edits `institution`, or creates one when it is undefined. */
export function useInstitutionForm(
  institution: AdminInstitution | undefined,
  onSaved: (saved: AdminInstitution) => Promise<void>,
) {
  const [createInstitution] = useCreateInstitutionMutation();
  const [updateInstitution] = useUpdateInstitutionMutation();
  const [saveError, setSaveError] = useState<unknown>();
  const form = useForm<InstitutionValues>({
    resolver: standardSchemaResolver(institutionSchema),
    defaultValues: toFormValues(institution),
  });
  const { dirtyFields, isDirty, isSubmitting } = form.formState;

  /** Sends only the edited fields, so that another admin's change to the others is kept. */
  function sendValues(values: InstitutionValues) {
    if (!institution) {
      return createInstitution(values);
    }
    const editedEntries = FIELD_NAMES.filter(name => dirtyFields[name]).map(
      name => [name, values[name]],
    );
    return updateInstitution({
      id: institution.id,
      ...Object.fromEntries(editedEntries),
    });
  }

  const submitForm = form.handleSubmit(async values => {
    setSaveError(undefined);
    const { data, error } = await sendValues(values);
    if (data) {
      form.reset(toFormValues(data), { keepIsSubmitted: true });
      await onSaved(data);
      return;
    }
    const { fieldErrors = {} } = toApiError(error);
    const refusedNames = FIELD_NAMES.filter(name => fieldErrors[name]);
    refusedNames.forEach(name =>
      form.setError(
        name,
        { message: fieldErrors[name] },
        { shouldFocus: true },
      ),
    );
    if (refusedNames.length === 0) {
      setSaveError(error);
    }
  });

  return {
    form,
    isDirty,
    isSubmitting,
    saveError,
    saveInstitution: () => submitForm(),
  };
}
