import CircleOff from 'lucide-react-native/icons/circle-off';
import { useTranslation } from 'react-i18next';
import { Badge } from '../badges/Badge';

export function DeactivatedBadge() {
  const { t } = useTranslation('admin');
  return (
    <Badge
      label={t('institutions.deactivated')}
      icon={CircleOff}
      tone="neutral"
    />
  );
}
