import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LinkButton, TextField } from '../../../components';
import { useReferenceText } from '../../../hooks/useReferenceText';
import { customerReferenceChanged } from '../../../redux/draft/draft-slice';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { spacing } from '../../../themes';
import type { Institution } from '../../../types/api';
import {
  customerReferenceSchema,
  findFieldError,
  MAX_CUSTOMER_REFERENCE_LENGTH,
} from '../../../utils/schemas';
import { useTextErrorTranslator } from '../useTextErrorTranslator';

/** Lowers the capital that starts a label, unless it starts an abbreviation such as "NHS". */
function toInlineLabel(label: string): string {
  return label.replace(/^\p{Lu}(?=\p{Ll}[^\p{Lu}]*$)/u, letter =>
    letter.toLowerCase(),
  );
}

interface CustomerReferenceFieldProps {
  institution: Institution;
  onFocusChange: (isFocused: boolean) => void;
}

/** A link until there is a reference, so that the optional field does not crowd the list. */
export function CustomerReferenceField({
  institution,
  onFocusChange,
}: CustomerReferenceFieldProps) {
  const { t } = useTranslation('newRequest');
  const dispatch = useAppDispatch();
  const translateError = useTextErrorTranslator(MAX_CUSTOMER_REFERENCE_LENGTH);
  const label = useReferenceText().getReferenceLabel(institution);
  const value = useAppSelector(
    state => state.draft.customerReferences[institution.id] ?? '',
  );
  const [isEditing, setIsEditing] = useState(false);
  const errorCode = findFieldError(customerReferenceSchema, value);
  const nameInstitution = (text: string) =>
    t('institutions.reference.forInstitution', {
      label: text,
      institution: institution.name,
    });

  function changeFocus(isFocused: boolean) {
    setIsEditing(isFocused);
    onFocusChange(isFocused);
  }

  if (value === '' && !isEditing) {
    const addLabel = t('institutions.reference.add', {
      label: toInlineLabel(label),
    });
    return (
      <LinkButton
        icon={Plus}
        label={addLabel}
        aria-label={nameInstitution(addLabel)}
        onPress={() => setIsEditing(true)}
        style={styles.link}
      />
    );
  }
  return (
    <TextField
      label={label}
      aria-label={nameInstitution(label)}
      value={value}
      error={errorCode && translateError(errorCode)}
      hint={isEditing ? t('institutions.reference.hint') : undefined}
      autoFocus={isEditing}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="done"
      onChangeText={text =>
        dispatch(
          customerReferenceChanged({ institutionId: institution.id, text }),
        )
      }
      onFocus={() => changeFocus(true)}
      onBlur={() => changeFocus(false)}
      containerStyle={styles.field}
    />
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', marginTop: -spacing.xs },
  field: { paddingBottom: spacing.sm },
});
