import Moon from 'lucide-react-native/icons/moon';
import { useTranslation } from 'react-i18next';
import { useSettings } from '../../hooks/useSettings';
import { ChoiceRow } from './ChoiceRow';

export function AppearanceRow() {
  const { t } = useTranslation('profile');
  const { themePreference, setThemePreference } = useSettings();

  return (
    <ChoiceRow
      icon={Moon}
      title={t('appearance.title')}
      summary={t(`appearance.${themePreference}`)}
      value={themePreference}
      onChange={setThemePreference}
      options={[
        {
          value: 'system',
          label: t('appearance.system'),
          description: t('appearance.systemDescription'),
        },
        { value: 'light', label: t('appearance.light') },
        { value: 'dark', label: t('appearance.dark') },
      ]}
    />
  );
}
