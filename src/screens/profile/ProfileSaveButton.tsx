import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Banner, Button } from '../../components';
import { useErrorText } from '../../hooks/useErrorText';
import type { ProfileForm } from './useProfileForm';

interface ProfileSaveButtonProps {
  label: string;
  profileForm: ProfileForm;
}

/** A failure shows beside the button, where neither the keyboard nor scrolling can hide it. */
export function ProfileSaveButton({
  label,
  profileForm,
}: ProfileSaveButtonProps) {
  const { getErrorText } = useErrorText();
  const { saveError, isSaving, saveProfile } = profileForm;

  return (
    <>
      {saveError && (
        <Banner
          tone="danger"
          icon={CircleAlert}
          message={getErrorText(saveError)}
        />
      )}
      <Button label={label} loading={isSaving} onPress={saveProfile} />
    </>
  );
}
