import { Screen } from '../../components';

export function QueueScreen() {
  return <Screen />;
}
