import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CheckboxMark, FieldMessage, Touchable } from '../../../components';
import {
  INSTITUTION_TEXT_INSET,
  InstitutionRow,
} from '../../../components/request';
import { MAX_INSTITUTION_COUNT } from '../../../redux/draft/draft';
import {
  institutionDeselected,
  selectHasHousehold,
} from '../../../redux/draft/draft-slice';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import type { Institution } from '../../../types/api';
import { InstitutionCustomers } from './InstitutionCustomers';

interface InstitutionOptionProps {
  institution: Institution;
  isAvailable: boolean;
  isAlreadyNotified: boolean;
  /** Replaces the category's name. */
  detail: string | undefined;
  /** False under a heading that names the category. */
  showsCategory: boolean;
  onSelect: () => void;
  onReferenceFocusChange: (offset: number | undefined) => void;
}

export function InstitutionOption({
  institution,
  isAvailable,
  isAlreadyNotified,
  detail,
  showsCategory,
  onSelect,
  onReferenceFocusChange,
}: InstitutionOptionProps) {
  const dispatch = useAppDispatch();
  const isSelected = useAppSelector(({ draft }) =>
    draft.institutions.some(({ id }) => id === institution.id),
  );
  const isLimitReached = useAppSelector(
    ({ draft }) => draft.institutions.length >= MAX_INSTITUTION_COUNT,
  );
  const isDisabled = isLimitReached && !isSelected;

  return (
    <>
      <Touchable
        role="checkbox"
        aria-label={institution.name}
        aria-checked={isSelected}
        accessibilityHint={detail}
        disabled={isDisabled}
        haptic
        onPress={() =>
          isSelected
            ? dispatch(institutionDeselected(institution.id))
            : onSelect()
        }
        style={[styles.row, isDisabled && styles.disabled]}
      >
        <InstitutionRow
          institution={institution}
          detail={showsCategory ? detail : (detail ?? null)}
          right={<CheckboxMark checked={isSelected} />}
        />
      </Touchable>
      {isSelected && isAvailable && (
        <View style={styles.reference}>
          {isAlreadyNotified && <SecondNoticeWarning />}
          {/* The list recycles rows, and the key keeps one institution's editing state from the next. */}
          <InstitutionCustomers
            key={institution.id}
            institution={institution}
            onReferenceFocusChange={onReferenceFocusChange}
          />
        </View>
      )}
    </>
  );
}

function SecondNoticeWarning() {
  const { t } = useTranslation('newRequest');
  const hasHousehold = useAppSelector(selectHasHousehold);
  return (
    <FieldMessage
      tone="warning"
      message={t(
        hasHousehold
          ? 'institutions.secondHouseholdNotice'
          : 'institutions.secondNotice',
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 6 },
  disabled: { opacity: 0.45 },
  reference: { paddingLeft: INSTITUTION_TEXT_INSET },
});
