import type { RootScreenProps } from '../../navigation/types';
import { RequestReview } from './review/RequestReview';

/** A tapped notification changes the route's parameters, and the key then starts a new review. */
export function ReviewRequestScreen({
  route,
}: RootScreenProps<'ReviewRequest'>) {
  const { requestId } = route.params;
  return <RequestReview key={requestId} requestId={requestId} />;
}
