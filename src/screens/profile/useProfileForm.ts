import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useServerCall, useSignedInUser } from '../../hooks';
import type { UserUpdate } from '../../types/api';
import { profileSchema } from '../../utils/schemas';
import { useUserUpdate } from './useUserUpdate';

const FIELD_NAMES = ['fullName', 'phone'] as const;

export function useProfileForm() {
  const user = useSignedInUser();
  const { updateUser, sentUpdate, isStored, isApplied } = useUserUpdate();
  const [isSaved, setIsSaved] = useState(false);
  // A field that the user has not edited follows the stored value.
  const form = useForm({
    resolver: standardSchemaResolver(profileSchema),
    values: { fullName: user.fullName, phone: user.phone },
    resetOptions: { keepDirtyValues: true },
  });

  const { runCall, isRunning, isUnconfirmed, error, errorText } = useServerCall(
    {
      // A success closes the form, so the form's current values must be stored too, or later edits would be lost.
      isApplied:
        isApplied && isStored(profileSchema.safeParse(form.getValues()).data),
      onSuccess: () => setIsSaved(true),
      onError({ fieldErrors }) {
        for (const name of FIELD_NAMES) {
          if (fieldErrors?.[name]) {
            form.setError(name, { message: fieldErrors[name] });
          }
        }
      },
    },
  );

  const saveProfile = form.handleSubmit(values => {
    const update: UserUpdate = {};
    for (const name of FIELD_NAMES) {
      // After an unconfirmed call, the stored value of each field that it carried is unknown.
      if (
        values[name] !== user[name] ||
        (isUnconfirmed && sentUpdate?.[name])
      ) {
        update[name] = values[name];
      }
    }
    return runCall(() => updateUser(update));
  });

  return {
    form,
    saveProfile: () => saveProfile(),
    isRunning,
    isSaved,
    isUnconfirmed,
    /** The text of a failure that belongs to no field. */
    errorText: error?.fieldErrors ? undefined : errorText,
  };
}

export type ProfileForm = ReturnType<typeof useProfileForm>;
