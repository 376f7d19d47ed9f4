import { useTranslation } from 'react-i18next';
import { Avatar } from '../badges/Avatar';
import { Touchable } from '../buttons/Touchable';

interface ProfileButtonProps {
  name: string;
  onPress: () => void;
}

export function ProfileButton({ name, onPress }: ProfileButtonProps) {
  const { t } = useTranslation('home');
  return (
    <Touchable role="button" aria-label={t('openProfile')} onPress={onPress}>
      <Avatar name={name} />
    </Touchable>
  );
}
