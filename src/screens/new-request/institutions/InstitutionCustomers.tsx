import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Chip, FieldMessage, Row } from '../../../components';
import { customerChanged } from '../../../redux/draft/draft-slice';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { spacing } from '../../../themes';
import type { Institution } from '../../../types/api';
import { useHousehold } from '../household/useHousehold';
import { CustomerReferenceField } from './CustomerReferenceField';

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
  const people = [null, ...memberNames].map((memberName, index) => ({
    memberIndex: memberName === null ? null : index - 1,
    name: getDisplayName(memberName),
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

const styles = StyleSheet.create({
  chips: { columnGap: 6, paddingBottom: spacing.xs },
  message: { paddingBottom: spacing.sm },
});
