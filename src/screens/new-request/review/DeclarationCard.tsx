import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Checkbox, LinkButton } from '../../../components';
import { authorityDeclarationChanged } from '../../../redux/draft/draft-slice';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { spacing } from '../../../themes';
import { normalizeName } from '../../../utils/text';
import { HouseholdSheet } from '../household/HouseholdSheet';
import { useHousehold } from '../household/useHousehold';
import { ReviewCard } from './ReviewCard';

/** Prints the members' full names, so that a mistyped one is seen before it is sent. */
export function DeclarationCard({ error }: { error: string | undefined }) {
  const { t } = useTranslation('newRequest');
  const dispatch = useAppDispatch();
  const { memberNames, formatNames } = useHousehold();
  const isDeclared = useAppSelector(state => state.draft.isAuthorityDeclared);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <ReviewCard error={error}>
      <Checkbox
        label={t('household.declaration', {
          names: formatNames(memberNames.map(normalizeName)),
        })}
        description={t('household.declarationNote')}
        checked={isDeclared}
        onChange={checked => dispatch(authorityDeclarationChanged(checked))}
        style={styles.checkbox}
      />
      {/* A correction has no institutions step on which to edit the names. */}
      {error && (
        <LinkButton
          label={t('household.changeLabel')}
          onPress={() => setIsSheetOpen(true)}
          style={styles.changeLink}
        />
      )}
      {isSheetOpen && <HouseholdSheet onClose={() => setIsSheetOpen(false)} />}
    </ReviewCard>
  );
}

const styles = StyleSheet.create({
  checkbox: { marginVertical: -spacing.sm },
  changeLink: { alignSelf: 'flex-start' },
});
