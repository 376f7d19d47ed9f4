import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useServerCall } from '../../../hooks';
import {
  institutionApi,
  useCreateInstitutionMutation,
  useListAdminInstitutionsInfiniteQuery,
  useUpdateInstitutionMutation,
} from '../../../redux/api';
import type { AdminInstitution } from '../../../types/api';
import {
  formatKeywords,
  institutionSchema,
  parseKeywords,
  type InstitutionValues,
} from './institution-schema';

const FIELD_NAMES = institutionSchema.keyof().options;

function toFormValues(institution?: AdminInstitution, initialName = '') {
  return {
    name: institution?.name ?? initialName,
    category: institution?.category,
    email: institution?.email ?? '',
    referenceLabel: institution?.referenceLabel ?? '',
    keywords: formatKeywords(institution?.keywords),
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
  initialName?: string,
) {
  const [createInstitution, creation] = useCreateInstitutionMutation();
  const [updateInstitution, { startedTimeStamp = Infinity }] =
    useUpdateInstitutionMutation();
  const [sentValues, setSentValues] = useState<Partial<InstitutionValues>>({});
  const form = useForm<InstitutionValues>({
    resolver: standardSchemaResolver(institutionSchema),
    defaultValues: toFormValues(institution, initialName),
    values: institution && {
      ...toFormValues(institution),
      category: institution.category,
    },
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const { dirtyFields, isDirty } = form.formState;

  // After a lost response, a search shows whether the institution was added.
  const { currentData: searchResults } = useListAdminInstitutionsInfiniteQuery(
    creation.isError ? { query: sentValues.name } : skipToken,
  );
  const { fulfilledTimeStamp = 0 } =
    institutionApi.endpoints.getInstitution.useQueryState(
      institution?.id ?? skipToken,
    );

  function findAppliedInstitution() {
    if (!institution) {
      return searchResults?.pages[0].items.find(
        stored => stored.active && hasValues(stored, sentValues),
      );
    }
    // A record fetched before this call can match `sentValues` although an earlier, lost call has changed it since.
    const isFresh = fulfilledTimeStamp > startedTimeStamp;
    // A success closes the form, so the form's current values must be stored too, or later edits would be lost.
    const formValues = institutionSchema.safeParse(form.getValues()).data;
    const isFormStored = formValues && hasValues(institution, formValues);
    return isFresh && isFormStored && hasValues(institution, sentValues)
      ? institution
      : undefined;
  }
  const appliedInstitution = findAppliedInstitution();

  const { runCall, isRunning, isUnconfirmed, error, errorText } =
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
    const body = { ...values, keywords: parseKeywords(values.keywords) };
    if (!institution) {
      setSentValues(values);
      return createInstitution(body);
    }
    // After an unconfirmed call, the stored value of each field that it carried is unknown.
    const editedNames = FIELD_NAMES.filter(
      name => dirtyFields[name] || (isUnconfirmed && name in sentValues),
    );
    const pickEdited = (source: typeof values | typeof body) =>
      Object.fromEntries(editedNames.map(name => [name, source[name]]));
    setSentValues(pickEdited(values));
    return updateInstitution({ id: institution.id, ...pickEdited(body) });
  }

  const submitForm = form.handleSubmit(values =>
    runCall(() => sendValues(values)),
  );
  const hasFieldError = FIELD_NAMES.some(name => error?.fieldErrors?.[name]);

  return {
    form,
    isDirty,
    isRunning,
    isUnconfirmed,
    errorText: hasFieldError ? undefined : errorText,
    saveInstitution: () => submitForm(),
  };
}
