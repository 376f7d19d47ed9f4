import { Screen } from '../../components';

export function InstitutionFormScreen() {
  return <Screen />;
}
