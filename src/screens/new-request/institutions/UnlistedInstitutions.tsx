import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Caption,
  Card,
  FieldMessage,
  IconButton,
  IconDisc,
  SectionTitle,
  Typography,
} from '../../../components';
import { InstitutionRow } from '../../../components/request';
import { useErrorText } from '../../../hooks';
import { MAX_UNLISTED_COUNT } from '../../../redux/draft/draft';
import {
  selectHasHousehold,
  selectUnlistedNames,
  unlistedInstitutionAdded,
  unlistedInstitutionRemoved,
} from '../../../redux/draft/draft-slice';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { spacing } from '../../../themes';
import { isSameName } from '../../../utils/household';
import {
  findFieldError,
  MAX_LINE_LENGTH,
  nameSchema,
} from '../../../utils/schemas';

interface UnlistedOfferProps {
  /** The normalized search text. */
  name: string;
  onAdded: () => void;
}

/** Memoized, because the offer re-renders for each keystroke. */
const Explanation = memo(function ExplanationContent() {
  const { t } = useTranslation('newRequest');
  return (
    <Typography color="secondary" align="center">
      {t('unlisted.explanation')}
    </Typography>
  );
});

/** The result of a search without a match. */
export function UnlistedOffer({ name, onAdded }: UnlistedOfferProps) {
  const { t } = useTranslation('newRequest');
  const dispatch = useAppDispatch();
  const { getFieldErrorText } = useErrorText();
  const addedNames = useAppSelector(selectUnlistedNames);

  function getErrorText(): string | undefined {
    if (addedNames.some(added => isSameName(added, name))) {
      return t('unlisted.duplicate');
    }
    if (addedNames.length >= MAX_UNLISTED_COUNT) {
      return t('unlisted.limit', { limit: MAX_UNLISTED_COUNT });
    }
    const code = findFieldError(nameSchema, name);
    return code && getFieldErrorText(code, MAX_LINE_LENGTH);
  }

  function addName() {
    dispatch(unlistedInstitutionAdded(name));
    onAdded();
  }

  const errorText = getErrorText();
  return (
    <Card style={styles.card}>
      <IconDisc icon={SearchX} tone="neutral" />
      <Typography variant="strong" align="center" numberOfLines={4}>
        {t('unlisted.notFound', { name })}
      </Typography>
      {errorText ? (
        <FieldMessage tone="warning" message={errorText} />
      ) : (
        <>
          <Explanation />
          <Button
            compact
            variant="secondary"
            icon={Plus}
            label={t('unlisted.add')}
            onPress={addName}
            style={styles.button}
          />
        </>
      )}
    </Card>
  );
}

/** The institutions that the user added by name. Memoized, because the list re-renders for each query. */
export const UnlistedSection = memo(function UnlistedSectionContent() {
  const { t } = useTranslation('newRequest');
  const dispatch = useAppDispatch();
  const names = useAppSelector(selectUnlistedNames);
  const hasHousehold = useAppSelector(selectHasHousehold);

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
  card: {
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: spacing.sm,
    paddingVertical: spacing.xl,
  },
  button: { maxWidth: '100%', marginTop: spacing.xs },
  section: { gap: spacing.sm, paddingVertical: spacing.xs },
  removeButton: { marginRight: -10 },
});
