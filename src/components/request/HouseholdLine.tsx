import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { usePeopleText } from '../../hooks';
import { IconText } from '../typography/IconText';

/** Renders nothing if `memberNames` is empty. */
export function HouseholdLine({ memberNames }: { memberNames: string[] }) {
  const { t } = useTranslation('request');
  const { formatNames } = usePeopleText();

  if (memberNames.length === 0) {
    return null;
  }
  return (
    <IconText icon={Users} gap="md" selectable>
      {t('people.with', { names: formatNames(memberNames) })}
    </IconText>
  );
}
