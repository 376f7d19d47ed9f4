import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LinkButton, TextField } from '../../../components';
import { useReferenceText } from '../../../hooks/useReferenceText';
import {
  customerReferenceChanged,
  getReferenceOwner,
} from '../../../redux/draft/draft-slice';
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
  /** Null for the requester. */
  memberIndex: number | null;
  /** Undefined for a requester who moves alone. */
  ownerName: string | undefined;
  onFocusChange: (isFocused: boolean) => void;
}

/** A link until there is a reference, so that the optional field does not crowd the list. */
export function CustomerReferenceField({
  institution,
  memberIndex,
  ownerName,
  onFocusChange,
}: CustomerReferenceFieldProps) {
  const { t } = useTranslation('newRequest');
  const dispatch = useAppDispatch();
  const translateError = useTextErrorTranslator(MAX_CUSTOMER_REFERENCE_LENGTH);
  const referenceLabel = useReferenceText().getReferenceLabel(institution);
  const value = useAppSelector(
    ({ draft }) =>
      getReferenceOwner(draft, memberIndex)?.customerReferences[
        institution.id
      ] ?? '',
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

  const owner = memberIndex === null ? 'own' : 'member';
  const textValues = { label: toInlineLabel(referenceLabel), name: ownerName };
  const label = ownerName
    ? t(`institutions.reference.${owner}.label`, textValues)
    : referenceLabel;

  if (value === '' && !isEditing) {
    const addLabel = t(
      ownerName
        ? `institutions.reference.${owner}.add`
        : 'institutions.reference.add',
      textValues,
    );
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
      hint={
        isEditing
          ? t(`institutions.reference.${owner}.hint`, textValues)
          : undefined
      }
      autoFocus={isEditing}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="done"
      onChangeText={text =>
        dispatch(
          customerReferenceChanged({
            institutionId: institution.id,
            memberIndex,
            text,
          }),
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
