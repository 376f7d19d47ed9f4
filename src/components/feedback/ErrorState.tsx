import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  message: string;
  title?: string;
  icon?: LucideIcon;
  onRetry?: () => unknown;
}

export function ErrorState({
  message,
  title,
  icon = CircleAlert,
  onRetry,
}: ErrorStateProps) {
  const { t } = useTranslation();
  useAnnouncement(message);

  return (
    <EmptyState
      title={title ?? t('loadFailed')}
      message={message}
      icon={icon}
      tone="danger"
      action={
        onRetry && {
          label: t('actions.retry'),
          icon: RotateCw,
          onPress: onRetry,
        }
      }
    />
  );
}
