import { Screen } from '../../components';

export function ReviewRequestScreen() {
  return <Screen />;
}
