import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ChoiceSheet, FieldMessage, IconRow } from '../../components';
import { useServerCall, useSettings, useSignedInUser } from '../../hooks';
import { languageNames, languages, type Language } from '../../i18n';
import type { LanguagePreference } from '../../redux/settings-slice';
import { useUserUpdate } from './useUserUpdate';

/** A choice applies to this device at once, and is saved as the language of the account's emails. */
export function LanguageRow() {
  const { t } = useTranslation('profile');
  const {
    language,
    languagePreference,
    resolveLanguage,
    setLanguagePreference,
  } = useSettings();
  const { locale: emailLanguage } = useSignedInUser();
  const { updateUser, isApplied } = useUserUpdate();
  const [isOpen, setIsOpen] = useState(false);
  const { runCall, isRunning, isUnconfirmed, errorText } = useServerCall({
    isApplied,
    isOpen,
    onSuccess: () => setIsOpen(false),
  });

  function saveEmailLanguage(locale: Language) {
    return runCall(() => updateUser({ locale }));
  }

  function selectPreference(preference: LanguagePreference) {
    const selectedLanguage = resolveLanguage(preference);
    setLanguagePreference(preference);
    if (selectedLanguage === emailLanguage && !isUnconfirmed) {
      setIsOpen(false);
    } else {
      saveEmailLanguage(selectedLanguage);
    }
  }

  return (
    <>
      <IconRow
        icon={Languages}
        label={t('language.title')}
        value={languageNames[language]}
        onPress={() => setIsOpen(true)}
      />
      <ChoiceSheet
        visible={isOpen}
        title={t('language.title')}
        options={[
          { value: 'system', label: t('language.system') },
          ...languages.map(value => ({ value, label: languageNames[value] })),
        ]}
        value={languagePreference}
        isLocked={isRunning}
        onSelect={selectPreference}
        onClose={() => setIsOpen(false)}
      >
        {errorText ? (
          <FieldMessage
            message={
              isUnconfirmed
                ? errorText
                : t('language.saveFailed', { reason: errorText })
            }
          />
        ) : (
          <FieldMessage
            tone="neutral"
            message={t(`language.emails.${emailLanguage}`)}
          />
        )}
        {(isRunning || emailLanguage !== language) && (
          <Button
            variant="secondary"
            label={t('language.useForEmails')}
            loading={isRunning}
            onPress={() => saveEmailLanguage(language)}
          />
        )}
      </ChoiceSheet>
    </>
  );
}
