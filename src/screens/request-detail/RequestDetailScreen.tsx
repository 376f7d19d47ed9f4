import { Screen } from '../../components';

export function RequestDetailScreen() {
  return <Screen />;
}
