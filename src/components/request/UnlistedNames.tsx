import type { RequestContent } from '../../types/api';
import { InstitutionRow } from './InstitutionRow';

export function UnlistedNames({ request }: { request: RequestContent }) {
  return request.unlistedInstitutionNames?.map(name => (
    <InstitutionRow key={name} institution={{ name }} />
  ));
}
