import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';
import { useSettings } from '../../hooks/useSettings';
import { languageNames, languages } from '../../i18n';
import { ChoiceRow } from './ChoiceRow';

export function LanguageRow() {
  const { t } = useTranslation('profile');
  const { language, languagePreference, setLanguagePreference } = useSettings();

  return (
    <ChoiceRow
      icon={Languages}
      title={t('language.title')}
      summary={languageNames[language]}
      note={t('language.note')}
      value={languagePreference}
      onChange={setLanguagePreference}
      options={[
        { value: 'system', label: t('language.system') },
        ...languages.map(value => ({ value, label: languageNames[value] })),
      ]}
    />
  );
}
