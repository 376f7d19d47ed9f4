import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../../redux/hooks';
import { getEndDateRange, toCalendarDate } from '../../../utils/calendar-date';

/** The draft's optional end date, checked against its effective date, or against today until it has one. */
export function useEndDate() {
  const { t } = useTranslation('newRequest');
  const effectiveDate = useAppSelector(state => state.draft.effectiveDate);
  const endDate = useAppSelector(state => state.draft.endDate);
  const range = getEndDateRange(effectiveDate || toCalendarDate(new Date()));

  function getError(): string | undefined {
    if (endDate !== '' && endDate < range.earliest) {
      return t('date.end.too_early');
    }
    return endDate > range.latest ? t('date.end.too_late') : undefined;
  }

  return { endDate, range, error: getError() };
}
