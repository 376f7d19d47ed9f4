import { useTranslation } from 'react-i18next';
import { useToast } from '../../components';
import { useAddressText } from '../../hooks/useAddressText';
import { useErrorText } from '../../hooks/useErrorText';
import { useServices } from '../../hooks/useServices';
import { useFormatters } from '../../i18n';
import type { Request } from '../../types/api';

/** Shares the text of a notice for an institution that is not listed. It has no customer reference. */
export function useShareNotice() {
  const { t } = useTranslation('request');
  const { share } = useServices();
  const { listAddressLines } = useAddressText();
  const { formatLongDate } = useFormatters();
  const { getErrorText } = useErrorText();
  const showToast = useToast();

  return async (request: Request) => {
    const name = request.requesterName;
    try {
      await share.shareText({
        subject: t('share.subject', { name }),
        text: t('share.text', {
          name,
          date: formatLongDate(request.effectiveDate),
          currentAddress: listAddressLines(request.currentAddress).join('\n'),
          newAddress: listAddressLines(request.newAddress).join('\n'),
        }),
      });
    } catch (error) {
      showToast(getErrorText(error), 'danger');
    }
  };
}
