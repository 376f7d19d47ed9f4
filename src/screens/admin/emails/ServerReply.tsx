import { useTranslation } from 'react-i18next';
import { Typography } from '../../../components';
import type { Delivery, Notification } from '../../../types/api';

/** The mail server's own words for a failed attempt. */
export function ServerReply({
  lastError,
}: Pick<Delivery | Notification, 'lastError'>) {
  const { t } = useTranslation('admin');
  return lastError ? (
    <Typography
      variant="caption"
      color="secondary"
      selectable
      numberOfLines={3}
    >
      {t('emails.serverReply', { reply: lastError })}
    </Typography>
  ) : null;
}
