import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../../hooks/useErrorText';
import { selectLinkedRequest } from '../../../redux/draft/linked-request';
import { useAppSelector } from '../../../redux/hooks';
import { getEffectiveDateRange } from '../../../utils/calendar-date';
import {
  createEffectiveDateSchema,
  findFieldError,
} from '../../../utils/schemas';

/** The draft's effective date, checked against today's range. The date of the move that the draft belongs to is valid at any age. */
export function useEffectiveDate() {
  const { t } = useTranslation('newRequest');
  const { getFieldErrorText } = useErrorText();
  const effectiveDate = useAppSelector(state => state.draft.effectiveDate);
  const range = getEffectiveDateRange(new Date());
  const isMoveDate = useAppSelector(
    state =>
      state.draft.moveLink?.kind === 'extension' ||
      selectLinkedRequest(state)?.effectiveDate === effectiveDate,
  );
  const rangeCode = findFieldError(
    createEffectiveDateSchema(range),
    effectiveDate,
  );
  const code = isMoveDate ? undefined : rangeCode;
  const error =
    code === 'required' ? t('date.required') : code && getFieldErrorText(code);

  return { effectiveDate, range, isInRange: rangeCode === undefined, error };
}
