import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../../hooks/useErrorText';
import { useAppSelector } from '../../../redux/hooks';
import { getEffectiveDateRange } from '../../../utils/calendar-date';
import {
  createEffectiveDateSchema,
  findFieldError,
} from '../../../utils/schemas';

/** The draft's effective date, checked against today's range. */
export function useEffectiveDate() {
  const { t } = useTranslation('newRequest');
  const { getFieldErrorText } = useErrorText();
  const effectiveDate = useAppSelector(state => state.draft.effectiveDate);
  const range = getEffectiveDateRange(new Date());
  const code = findFieldError(createEffectiveDateSchema(range), effectiveDate);
  const error =
    code === 'required' ? t('date.required') : code && getFieldErrorText(code);

  return { effectiveDate, range, error };
}
