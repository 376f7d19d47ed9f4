import { Screen } from '../../components';

export function InstitutionsScreen() {
  return <Screen />;
}
