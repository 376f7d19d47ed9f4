import { Screen } from '../../components';

export function DocumentViewerScreen() {
  return <Screen />;
}
