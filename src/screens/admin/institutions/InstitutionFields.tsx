import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  ChipGroup,
  Column,
  FieldMessage,
  FormTextField,
} from '../../../components';
import {
  institutionCategories,
  MAX_KEYWORD_COUNT,
  MAX_KEYWORD_LENGTH,
  MAX_REFERENCE_LABEL_LENGTH,
} from './institution-schema';
import type { useInstitutionForm } from './useInstitutionForm';

export function InstitutionFields({
  form,
  saveInstitution,
}: ReturnType<typeof useInstitutionForm>) {
  const { t } = useTranslation(['admin', 'request']);

  const { control, setFocus } = form;
  const category = useController({ control, name: 'category' });

  return (
    <Column gap="lg">
      <FormTextField
        control={control}
        name="name"
        label={t('form.name')}
        errorTexts={{
          required: t('form.nameRequired'),
          duplicate: t('form.nameDuplicate'),
        }}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('email')}
      />
      <View>
        <ChipGroup
          label={t('form.category')}
          values={institutionCategories}
          selectedValue={category.field.value}
          getLabel={value => t(`request:category.${value}`)}
          onSelect={category.field.onChange}
        />
        {category.fieldState.error && (
          <FieldMessage message={t('form.categoryRequired')} />
        )}
      </View>
      <FormTextField
        control={control}
        name="email"
        label={t('form.email')}
        hint={t('form.emailHint')}
        errorTexts={{
          required: t('form.emailInvalid'),
          invalid: t('form.emailInvalid'),
        }}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        inputMode="email"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('referenceLabel')}
      />
      <FormTextField
        control={control}
        name="referenceLabel"
        optional
        label={t('form.referenceLabel')}
        hint={t('form.referenceLabelHint')}
        characterLimit={MAX_REFERENCE_LABEL_LENGTH}

        autoComplete="off"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('keywords')}
      />
      <FormTextField
        control={control}
        name="keywords"
        optional
        label={t('form.keywords')}
        hint={t('form.keywordsHint')}
        errorTexts={{
          too_many: t('form.keywordsTooMany', { limit: MAX_KEYWORD_COUNT }),
          too_long: t('form.keywordTooLong', { limit: MAX_KEYWORD_LENGTH }),
        }}
        autoCapitalize="none"
        autoComplete="off"
        returnKeyType="done"
        onSubmitEditing={saveInstitution}
      />
    </Column>
  );
}
