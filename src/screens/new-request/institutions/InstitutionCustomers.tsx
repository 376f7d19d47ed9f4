import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import {
  Chip,
  FieldMessage,
  LinkButton,
  Row,
  TextField,
} from '../../../components';
import { useErrorText, useReferenceText } from '../../../hooks';
import {
  customerChanged,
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
import { useHousehold } from '../household/useHousehold';

interface InstitutionCustomersProps {
  institution: Institution;
  /** `offset` is how far the row must scroll to show the focused field, or undefined after a blur. */
  onReferenceFocusChange: (offset: number | undefined) => void;
}

/** Who is a selected institution's customer, and each one's reference. */
export function InstitutionCustomers({
  institution,
  onReferenceFocusChange,
}: InstitutionCustomersProps) {
  const { t } = useTranslation('newRequest');
  const dispatch = useAppDispatch();
  const { memberNames, getDisplayName } = useHousehold();
  const fieldOffsets = useRef(new Map<number | null, number>());
  const institutionId = institution.id;
  const customerFlags = useAppSelector(
    ({ draft }) => [
      !draft.householdOnlyInstitutionIds.includes(institutionId),
      ...draft.householdMembers.map(({ institutionIds }) =>
        institutionIds.includes(institutionId),
      ),
    ],
    shallowEqual,
  );
  const people = [null, ...memberNames.keys()].map((memberIndex, index) => ({
    memberIndex,
    name: getDisplayName(memberIndex),
    isCustomer: customerFlags[index],
  }));
  const customers = people.filter(({ isCustomer }) => isCustomer);
  const hasHousehold = memberNames.length > 0;

  return (
    <>
      {(hasHousehold || customers.length === 0) && (
        <Row
          role="group"
          aria-label={t('household.customers', {
            institution: institution.name,
          })}
          wrap
          align="stretch"
          style={styles.chips}
        >
          {people.map(({ memberIndex, name, isCustomer }) => (
            <Chip
              key={String(memberIndex)}
              role="checkbox"
              label={name}
              aria-label={t('household.customerAt', {
                name,
                institution: institution.name,
              })}
              selected={isCustomer}
              onPress={() =>
                dispatch(
                  customerChanged({
                    institutionId,
                    memberIndex,
                    isCustomer: !isCustomer,
                  }),
                )
              }
            />
          ))}
        </Row>
      )}
      {customers.length === 0 && (
        <View style={styles.message}>
          <FieldMessage
            tone="warning"
            message={t('household.customerRequired')}
          />
        </View>
      )}
      {customers.map(({ memberIndex, name }, index) => (
        <View
          key={String(memberIndex)}
          onLayout={({ nativeEvent }) =>
            fieldOffsets.current.set(memberIndex, nativeEvent.layout.y)
          }
        >
          <CustomerReferenceField
            institution={institution}
            memberIndex={memberIndex}
            ownerName={hasHousehold ? name : undefined}
            onFocusChange={isFocused => {
              // The first field fits below the institution's name.
              const offset =
                index === 0 ? 0 : fieldOffsets.current.get(memberIndex);
              onReferenceFocusChange(isFocused ? offset : undefined);
            }}
          />
        </View>
      ))}
    </>
  );
}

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
function CustomerReferenceField({
  institution,
  memberIndex,
  ownerName,
  onFocusChange,
}: CustomerReferenceFieldProps) {
  const { t } = useTranslation('newRequest');
  const dispatch = useAppDispatch();
  const { getFieldErrorText } = useErrorText();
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
      error={
        errorCode && getFieldErrorText(errorCode, MAX_CUSTOMER_REFERENCE_LENGTH)
      }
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
  chips: { columnGap: 6, paddingBottom: spacing.xs },
  message: { paddingBottom: spacing.sm },
  link: { alignSelf: 'flex-start', marginTop: -spacing.xs },
  field: { paddingBottom: spacing.sm },
});
