import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { Button, Card, IconDisc, Row, Typography } from '../../components';
import { useDraftActions } from '../../components/request/useDraftActions';
import { useFormatters } from '../../i18n';
import { useListInstitutionsQuery } from '../../redux/api';
import { selectDraft } from '../../redux/draft/draft-slice';
import { useAppSelector } from '../../redux/hooks';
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
  // `startMoveBack` takes the institutions from `referenceCache`, which is empty on a new device until this query loads.
  const { isLoading } = useListInstitutionsQuery(undefined, { skip: !offer });

  return (
    <>
      {offer && !isStarted && (
        <Card stripe="info" gap="md">
          <Row gap="md">
            <IconDisc icon={Undo2} tone="info" />
            <Typography variant="strong" role="heading" fill>
              {t(offer.hasEnded ? 'moveBack.endedTitle' : 'moveBack.title', {
                date: formatDate(offer.endDate),
              })}
            </Typography>
          </Row>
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
