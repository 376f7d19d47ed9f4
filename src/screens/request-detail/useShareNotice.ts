import { useTranslation } from 'react-i18next';
import { useAddressText } from '../../hooks/useAddressText';
import { usePeopleText } from '../../hooks/usePeopleText';
import { useFormatters } from '../../i18n';
import type { Request } from '../../types/api';
import { listMemberNames } from '../../utils/request';
import { useShareSheet } from './useShareSheet';

/** Shares the text of a notice for any recipient. It has no customer reference and no link. */
export function useShareNotice() {
  const { t } = useTranslation('request');
  const { listAddressLines } = useAddressText();
  const { formatLongDate } = useFormatters();
  const { formatNames } = usePeopleText();
  const openShareSheet = useShareSheet();

  return (request: Request) => {
    const { requesterName: name, effectiveDate, endDate } = request;
    const memberNames = listMemberNames(request);
    const paragraphs = [
      t('share.introduction', { date: formatLongDate(effectiveDate) }),
      endDate && t('share.endDate', { date: formatLongDate(endDate) }),
      memberNames.length > 0 &&
        t('share.household', { names: formatNames(memberNames) }),
      t('share.addresses', {
        currentAddress: listAddressLines(request.currentAddress).join('\n'),
        newAddress: listAddressLines(request.newAddress).join('\n'),
      }),
      t('share.closing', { name }),
    ];
    return openShareSheet(
      t('share.subject', { name }),
      paragraphs.filter(Boolean).join('\n\n'),
    );
  };
}
