import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Caption, IconButton, SectionTitle } from '../../../components';
import { InstitutionRow } from '../../../components/request';
import { unlistedInstitutionRemoved } from '../../../redux/draft/draft-slice';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { spacing } from '../../../themes';

/** The institutions that the user added by name. Memoized, because the list re-renders for each query. */
export const UnlistedSection = memo(function UnlistedSectionContent() {
  const { t } = useTranslation('newRequest');
  const dispatch = useAppDispatch();
  const names = useAppSelector(state => state.draft.unlistedInstitutionNames);
  const hasHousehold = useAppSelector(
    state => state.draft.householdMembers.length > 0,
  );

  if (names.length === 0) {
    return null;
  }
  return (
    <View style={styles.section}>
      <SectionTitle title={t('unlisted.title')} />
      {hasHousehold && <Caption>{t('unlisted.requesterOnly')}</Caption>}
      {names.map(name => (
        <InstitutionRow
          key={name}
          institution={{ name }}
          detail={null}
          right={
            <IconButton
              icon={X}
              label={t('unlisted.remove', { name })}
              onPress={() => dispatch(unlistedInstitutionRemoved(name))}
              style={styles.removeButton}
            />
          }
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  section: { gap: spacing.sm, paddingVertical: spacing.xs },
  removeButton: { marginRight: -10 },
});
