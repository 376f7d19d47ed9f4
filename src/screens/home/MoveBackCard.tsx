import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Card, IconDisc, Typography } from '../../components';
import { useDraftActions } from '../../hooks/useDraftActions';
import { useFormatters } from '../../i18n';
import { useListInstitutionsQuery } from '../../redux/api';
import { selectDraft } from '../../redux/draft/draft-slice';
import { useAppSelector } from '../../redux/hooks';
import { spacing } from '../../themes';
import type { Request } from '../../types/api';
import { formatStreet } from '../../utils/address-format';
import { findMoveToReverse } from './move-back';

/** Offers a prefilled draft near the end of a temporary move. `DraftCard` replaces it once that draft exists. */
export function MoveBackCard({ requests }: { requests: Request[] }) {
  const { t } = useTranslation('home');
  const { formatDate } = useFormatters();
  const { startMoveBack, dialog } = useDraftActions();
  const isStarted = useAppSelector(
    state => selectDraft(state)?.origin.kind === 'moveBack',
  );
  const offer = findMoveToReverse(requests, new Date());
  // The draft preselects only the institutions of the cached list, which a new device lacks.
  const { isLoading } = useListInstitutionsQuery(undefined, { skip: !offer });

  return (
    <>
      {offer && !isStarted && (
        <Card stripe="info" style={styles.card}>
          <View style={styles.heading}>
            <IconDisc icon={Undo2} tone="info" />
            <Typography variant="strong" role="heading" style={styles.title}>
              {t(offer.hasEnded ? 'moveBack.endedTitle' : 'moveBack.title', {
                date: formatDate(offer.endDate),
              })}
            </Typography>
          </View>
          <Typography color="secondary">
            {t('moveBack.message', {
              street: formatStreet(offer.move.currentAddress),
            })}
          </Typography>
          <Button
            compact
            label={t('moveBack.action')}
            loading={isLoading}
            onPress={() => startMoveBack(offer.move)}
          />
        </Card>
      )}
      {dialog}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
