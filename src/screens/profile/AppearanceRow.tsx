import Moon from 'lucide-react-native/icons/moon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceSheet, IconRow } from '../../components';
import { useSettings } from '../../hooks';

export function AppearanceRow() {
  const { t } = useTranslation('profile');
  const { themePreference, setThemePreference } = useSettings();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconRow
        icon={Moon}
        label={t('appearance.title')}
        value={t(`appearance.${themePreference}`)}
        onPress={() => setIsOpen(true)}
      />
      <ChoiceSheet
        visible={isOpen}
        title={t('appearance.title')}
        value={themePreference}
        onSelect={preference => {
          setIsOpen(false);
          setThemePreference(preference);
        }}
        onClose={() => setIsOpen(false)}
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
    </>
  );
}
