import { Screen } from '../../components';

export function NewRequestNavigator() {
  return <Screen />;
}
