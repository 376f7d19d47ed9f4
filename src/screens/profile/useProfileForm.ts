import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm } from 'react-hook-form';
import { useSignedInUser } from '../../hooks/useSession';
import { useUpdateUserMutation } from '../../redux/api';
import { toApiError } from '../../services/api/api-error';
import { profileSchema } from '../../utils/schemas';

const FIELD_NAMES = ['fullName', 'phone'] as const;

export function useProfileForm() {
  const { fullName, phone } = useSignedInUser();
  const [updateUser, { isLoading, isSuccess, error }] = useUpdateUserMutation();
  const form = useForm({
    resolver: standardSchemaResolver(profileSchema),
    defaultValues: { fullName, phone },
  });

  const saveProfile = form.handleSubmit(async values => {
    const result = await updateUser(values);
    const { fieldErrors } = toApiError(result.error);
    for (const name of FIELD_NAMES) {
      if (fieldErrors?.[name]) {
        form.setError(name, { message: fieldErrors[name] });
      }
    }
  });

  return {
    form,
    saveProfile: () => saveProfile(),
    isSaving: isLoading,
    isSaved: isSuccess,
    /** A failure that belongs to no field. */
    saveError: toApiError(error).fieldErrors ? undefined : error,
  };
}

export type ProfileForm = ReturnType<typeof useProfileForm>;
