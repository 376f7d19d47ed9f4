import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CheckboxMark, Touchable } from '../../../components';
import { InstitutionRow } from '../../../components/request';
import { MAX_INSTITUTION_COUNT } from '../../../redux/draft/draft';
import { institutionDeselected } from '../../../redux/draft/draft-slice';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import type { Institution } from '../../../types/api';
import { CustomerReferenceField } from './CustomerReferenceField';

/** The width of the category's disc and the gap after it. */
const TEXT_INSET = 52;

interface InstitutionOptionProps {
  institution: Institution;
  isAvailable: boolean;
  isAlreadyTold: boolean;
  onSelect: () => void;
  onReferenceFocusChange: (isFocused: boolean) => void;
}

export function InstitutionOption({
  institution,
  isAvailable,
  isAlreadyTold,
  onSelect,
  onReferenceFocusChange,
}: InstitutionOptionProps) {
  const { t } = useTranslation('newRequest');
  const dispatch = useAppDispatch();
  const isSelected = useAppSelector(({ draft }) =>
    draft.institutions.some(({ id }) => id === institution.id),
  );
  const isLimitReached = useAppSelector(
    ({ draft }) => draft.institutions.length >= MAX_INSTITUTION_COUNT,
  );
  const isDisabled = isLimitReached && !isSelected;
  const toldDetail = isAlreadyTold ? t('institutions.alreadyTold') : undefined;
  const detail = isAvailable ? toldDetail : t('institutions.unavailable');

  return (
    <View>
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
          detail={detail}
          right={<CheckboxMark checked={isSelected} />}
        />
      </Touchable>
      {isSelected && isAvailable && (
        <View style={styles.reference}>
          {/* The list recycles rows, and the key keeps one institution's editing state from the next. */}
          <CustomerReferenceField
            key={institution.id}
            institution={institution}
            onFocusChange={onReferenceFocusChange}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 6 },
  disabled: { opacity: 0.45 },
  reference: { paddingLeft: TEXT_INSET },
});
