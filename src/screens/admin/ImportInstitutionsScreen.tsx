import { Screen } from '../../components';

export function ImportInstitutionsScreen() {
  return <Screen />;
}
