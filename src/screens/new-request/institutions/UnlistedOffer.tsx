import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  FieldMessage,
  IconDisc,
  Typography,
} from '../../../components';
import { MAX_UNLISTED_COUNT } from '../../../redux/draft/draft';
import { unlistedInstitutionAdded } from '../../../redux/draft/draft-slice';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { spacing } from '../../../themes';
import { isSameName } from '../../../utils/household';
import {
  findFieldError,
  MAX_LINE_LENGTH,
  nameSchema,
} from '../../../utils/schemas';
import { useTextErrorTranslator } from '../useTextErrorTranslator';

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
  const translateError = useTextErrorTranslator(MAX_LINE_LENGTH);
  const addedNames = useAppSelector(
    state => state.draft.unlistedInstitutionNames,
  );

  function getRefusalText(): string | undefined {
    if (addedNames.some(added => isSameName(added, name))) {
      return t('unlisted.duplicate');
    }
    if (addedNames.length >= MAX_UNLISTED_COUNT) {
      return t('unlisted.limit', { limit: MAX_UNLISTED_COUNT });
    }
    const code = findFieldError(nameSchema, name);
    return code && translateError(code);
  }

  function addName() {
    dispatch(unlistedInstitutionAdded(name));
    onAdded();
  }

  const refusalText = getRefusalText();
  return (
    <Card style={styles.card}>
      <IconDisc icon={SearchX} tone="neutral" />
      <Typography variant="strong" align="center" numberOfLines={4}>
        {t('unlisted.notFound', { name })}
      </Typography>
      {refusalText ? (
        <FieldMessage tone="warning" message={refusalText} />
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

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: spacing.sm,
    paddingVertical: spacing.xl,
  },
  button: { maxWidth: '100%', marginTop: spacing.xs },
});
