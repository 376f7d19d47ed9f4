import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import {
  BottomSheet,
  Button,
  Column,
  FieldMessage,
  IconButton,
  LinkButton,
  Row,
  TextField,
  Typography,
} from '../../../components';
import { MAX_MEMBER_COUNT } from '../../../redux/draft/draft';
import {
  blankMembersRemoved,
  memberAdded,
  memberRemoved,
  memberRenamed,
} from '../../../redux/draft/draft-slice';
import { useAppDispatch } from '../../../redux/hooks';
import { spacing } from '../../../themes';
import { normalizeName } from '../../../utils/text';
import { useHousehold } from './useHousehold';

/** Edits the draft directly, so closing it loses nothing. */
export function HouseholdSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(['newRequest', 'common']);
  const dispatch = useAppDispatch();
  const { memberNames, nameErrors, getDisplayName } = useHousehold();
  const inputs = useRef<(TextInput | null)[]>([]);
  // Only a name that was already blank on opening is reported, since the others are still being typed.
  const [showsBlankErrors] = useState(
    memberNames.length > 1 && memberNames.includes(''),
  );
  const visibleErrors = nameErrors.map((error, index) =>
    showsBlankErrors || normalizeName(memberNames[index]) !== ''
      ? error
      : undefined,
  );

  function closeSheet() {
    dispatch(blankMembersRemoved());
    onClose();
  }

  function completeSheet() {
    const invalidIndex = visibleErrors.findIndex(Boolean);
    if (invalidIndex === -1) {
      closeSheet();
    } else {
      inputs.current[invalidIndex]?.focus();
    }
  }

  return (
    <BottomSheet
      visible
      title={t('household.title')}
      onClose={closeSheet}
      footer={
        <Button label={t('common:actions.done')} onPress={completeSheet} />
      }
    >
      <Typography color="secondary">{t('household.introduction')}</Typography>
      {memberNames.map((name, index) => (
        <Column key={index} gap={6}>
          <Row gap="xs" align="flex-end">
            <TextField
              ref={input => {
                inputs.current[index] = input;
              }}
              label={t('household.nameLabel', { number: index + 1 })}
              value={name}
              isInvalid={Boolean(visibleErrors[index])}
              accessibilityHint={visibleErrors[index]}
              autoFocus={name === ''}
              autoCapitalize="words"
              autoComplete="off"
              autoCorrect={false}
              returnKeyType={index < memberNames.length - 1 ? 'next' : 'done'}
              onSubmitEditing={() => inputs.current[index + 1]?.focus()}
              onChangeText={fullName =>
                dispatch(memberRenamed({ index, fullName }))
              }
              containerStyle={styles.field}
            />
            <IconButton
              icon={X}
              label={t('household.remove', { name: getDisplayName(index) })}
              onPress={() => dispatch(memberRemoved(index))}
              style={styles.removeButton}
            />
          </Row>
          <FieldMessage message={visibleErrors[index]} />
        </Column>
      ))}
      {memberNames.length < MAX_MEMBER_COUNT ? (
        <LinkButton
          icon={Plus}
          label={t('household.addPerson')}
          onPress={() => dispatch(memberAdded())}
          style={styles.addLink}
        />
      ) : (
        <FieldMessage
          tone="neutral"
          message={t('household.limit', { limit: MAX_MEMBER_COUNT })}
        />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  removeButton: { marginBottom: spacing.xs, marginRight: -spacing.md },
  addLink: { alignSelf: 'flex-start' },
});
