import { Screen } from '../../components';

export function FailedEmailsScreen() {
  return <Screen />;
}
