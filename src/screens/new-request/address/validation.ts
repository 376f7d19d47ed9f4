import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../../hooks/useErrorText';
import { useAddressFormats } from '../../../hooks/useReferenceData';
import { selectLinkedRequest } from '../../../redux/draft/draft-slice';
import { useAppSelector } from '../../../redux/hooks';
import { isSameAddress } from '../../../utils/address';
import {
  getEffectiveDateRange,
  getEndDateRange,
  toCalendarDate,
} from '../../../utils/calendar-date';
import {
  createAddressSchema,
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

export type AddressSchema = ReturnType<typeof createAddressSchema>;

export function useAddressSchema(): AddressSchema {
  const { addressFormats } = useAddressFormats();
  return useMemo(
    () =>
      createAddressSchema(addressFormats?.map(({ country }) => country) ?? []),
    [addressFormats],
  );
}

/**
 * Returns why the addresses or the dates cannot be submitted. The user can leave a Change link's
 * step by the back gesture, and a saved date can fall out of range.
 */
export function useAddressError(): string | undefined {
  const { t } = useTranslation('newRequest');
  const { getFieldErrorText } = useErrorText();
  const { addressFormats } = useAddressFormats();
  const schema = useAddressSchema();
  const { error: dateError } = useEffectiveDate();
  const { error: endDateError } = useEndDate();

  const addressError = useAppSelector(({ draft }) => {
    const invalidName = (['currentAddress', 'newAddress'] as const).find(
      name => addressFormats && !schema.safeParse(draft[name]).success,
    );
    if (invalidName) {
      return t(`validation.${invalidName}`);
    }
    return isSameAddress(draft.currentAddress, draft.newAddress)
      ? getFieldErrorText('same_address')
      : undefined;
  });
  return addressError ?? dateError ?? endDateError;
}
