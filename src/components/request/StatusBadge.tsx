import { useTranslation } from 'react-i18next';
import { Badge } from '../badges/Badge';
import { statusAppearances, type DisplayStatus } from './status-appearance';

export function StatusBadge({ status }: { status: DisplayStatus }) {
  const { t } = useTranslation('request');
  return <Badge label={t(`status.${status}`)} {...statusAppearances[status]} />;
}
