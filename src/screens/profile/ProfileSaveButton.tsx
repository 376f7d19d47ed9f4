import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Banner, Button } from '../../components';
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
  const { saveErrorText, isSaving, saveProfile } = profileForm;

  return (
    <>
      {saveErrorText ? (
        <Banner tone="danger" icon={CircleAlert} message={saveErrorText} />
      ) : null}
      <Button label={label} loading={isSaving} onPress={saveProfile} />
    </>
  );
}
