import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useServerCall } from '../../../hooks/useServerCall';
import {
  useCreateInstitutionMutation,
  useListAdminInstitutionsInfiniteQuery,
  useUpdateInstitutionMutation,
} from '../../../redux/api';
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

function hasValues(
  institution: AdminInstitution,
  values: Partial<InstitutionValues>,
) {
  const storedValues = toFormValues(institution);
  return FIELD_NAMES.every(
    name => !(name in values) || values[name] === storedValues[name],
  );
}

/** Edits `institution`, or creates one when it is undefined. Fields that are not edited follow the server. */
export function useInstitutionForm(
  institution: AdminInstitution | undefined,
  onSaved: (saved: AdminInstitution, hasNewEmail: boolean) => void,
) {
  const [createInstitution, creation] = useCreateInstitutionMutation();
  const [updateInstitution] = useUpdateInstitutionMutation();
  const [sentValues, setSentValues] = useState<Partial<InstitutionValues>>({});
  const form = useForm<InstitutionValues>({
    resolver: standardSchemaResolver(institutionSchema),
    defaultValues: toFormValues(institution),
    values: institution && {
      ...toFormValues(institution),
      category: institution.category,
    },
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const { dirtyFields, isDirty } = form.formState;

  // After a lost response, a search shows whether the institution was added.
  const { currentData: namesakes } = useListAdminInstitutionsInfiniteQuery(
    creation.isError ? { query: sentValues.name } : skipToken,
  );
  const storedInstitutions = institution
    ? [institution]
    : namesakes?.pages[0].items;
  const appliedInstitution = storedInstitutions?.find(stored =>
    hasValues(stored, sentValues),
  );

  const { runCall, isRunning, error, errorText } =
    useServerCall<AdminInstitution>({
      isApplied: appliedInstitution !== undefined,
      onSuccess(saved = appliedInstitution) {
        if (saved) {
          form.reset(toFormValues(saved), { keepDirtyValues: false });
          onSaved(saved, institution !== undefined && 'email' in sentValues);
        }
      },
      onError({ fieldErrors = {} }) {
        for (const name of FIELD_NAMES.filter(field => fieldErrors[field])) {
          form.setError(
            name,
            { message: fieldErrors[name] },
            { shouldFocus: true },
          );
        }
      },
    });

  /** Sends only the edited fields, so that another admin's change to the others is kept. */
  function sendValues(values: InstitutionValues) {
    if (!institution) {
      setSentValues(values);
      return createInstitution(values);
    }
    const editedValues = Object.fromEntries(
      FIELD_NAMES.filter(name => dirtyFields[name]).map(name => [
        name,
        values[name],
      ]),
    );
    setSentValues(editedValues);
    return updateInstitution({ id: institution.id, ...editedValues });
  }

  const submitForm = form.handleSubmit(values =>
    runCall(() => sendValues(values)),
  );
  const hasFieldError = FIELD_NAMES.some(name => error?.fieldErrors?.[name]);

  return {
    form,
    isDirty,
    isSaving: isRunning,
    errorText: hasFieldError ? undefined : errorText,
    saveInstitution: () => submitForm(),
  };
}
