import { Card } from '../../components';
import { MoveChanges, useMoveChanges } from '../../components/request';
import { useAppSelector } from '../../redux/hooks';
import type { Request } from '../../types/api';

/** Renders nothing unless `request` corrects one that the user's list holds. */
export function CorrectionChanges({ request }: { request: Request }) {
  const corrected = useAppSelector(state =>
    state.requestCache.list?.find(({ id }) => id === request.correctsRequestId),
  );
  const changes = useMoveChanges(corrected, request);

  return changes?.length ? (
    <Card>
      <MoveChanges changes={changes} />
    </Card>
  ) : null;
}
