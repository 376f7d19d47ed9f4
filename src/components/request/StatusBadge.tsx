import { useTranslation } from 'react-i18next';
import type { RequestStatus } from '../../types/api';
import { Badge } from '../badges/Badge';
import { statusAppearances } from './status-appearance';

export function StatusBadge({ status }: { status: RequestStatus }) {
  const { t } = useTranslation('request');
  return <Badge label={t(`status.${status}`)} {...statusAppearances[status]} />;
}
