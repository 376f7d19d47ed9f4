import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Caption,
  Card,
  Icon,
  LinkButton,
  Typography,
  useWrappingStyle,
} from '../../../components';
import { useRequestList } from '../../../hooks';
import {
  householdPrefilled,
  memberAdded,
} from '../../../redux/draft/draft-slice';
import { createMembers } from '../../../redux/draft/household';
import { useAppDispatch } from '../../../redux/hooks';
import { spacing } from '../../../themes';
import { HouseholdSheet } from './HouseholdSheet';
import { useHousehold } from './useHousehold';

/** At a font scale of 1. The link moves below names that have less room. */
const MIN_NAMES_WIDTH = 120;

/** Who is moving: a link for someone who moves alone, and otherwise a card. */
export function HouseholdRow() {
  const { t } = useTranslation('newRequest');
  const dispatch = useAppDispatch();
  const namesStyle = useWrappingStyle(MIN_NAMES_WIDTH);
  const { requests } = useRequestList();
  const { memberNames, validationError, getDisplayName, formatNames } =
    useHousehold();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  useEffect(() => {
    if (requests) {
      dispatch(householdPrefilled(createMembers(requests[0])));
    }
  }, [dispatch, requests]);

  function addFirstMember() {
    dispatch(memberAdded());
    setIsSheetOpen(true);
  }

  return (
    <>
      {memberNames.length === 0 ? (
        <LinkButton
          icon={UserPlus}
          label={t('household.add')}
          onPress={addFirstMember}
          style={styles.addLink}
        />
      ) : (
        <Card
          stripe={validationError && !isSheetOpen ? 'danger' : undefined}
          style={styles.card}
        >
          <Icon icon={Users} />
          <View accessible style={namesStyle}>
            <Typography variant="medium">
              {formatNames([null, ...memberNames.keys()].map(getDisplayName))}
            </Typography>
            <Caption>{t('household.areMoving')}</Caption>
          </View>
          <LinkButton
            label={t('review.change')}
            aria-label={t('household.changeLabel')}
            onPress={() => setIsSheetOpen(true)}
          />
        </Card>
      )}
      {isSheetOpen && <HouseholdSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  addLink: { alignSelf: 'flex-start', marginVertical: -spacing.sm },
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingVertical: 10,
  },
});
