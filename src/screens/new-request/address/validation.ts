import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAddressFormats, useErrorText } from '../../../hooks';
import {
  selectIsExtension,
  selectLinkedRequest,
} from '../../../redux/draft/draft-slice';
import { useAppSelector } from '../../../redux/hooks';
import { isSameAddress } from '../../../utils/address';
import {
  findRangeError,
  getEffectiveDateRange,
  getEndDateRange,
  toCalendarDate,
} from '../../../utils/calendar-date';
import { createAddressSchema } from '../../../utils/schemas';

/** The draft's dates, each with its allowed `range`, its `error`, and the `initialDate` at which its picker opens. */
export function useDraftDates() {
  const { t } = useTranslation('newRequest');
  const { getFieldErrorText } = useErrorText();
  const effectiveDate = useAppSelector(state => state.draft.effectiveDate);
  const endDate = useAppSelector(state => state.draft.endDate);
  // The server accepts the linked request's `effectiveDate` even when it is outside `range`.
  const isMoveDate = useAppSelector(
    state =>
      selectIsExtension(state) ||
      selectLinkedRequest(state)?.effectiveDate === effectiveDate,
  );
  const today = toCalendarDate(new Date());
  const range = getEffectiveDateRange(new Date());
  const endRange = getEndDateRange(effectiveDate || today);
  const code = findRangeError(effectiveDate, range);
  const endCode =
    endDate === '' ? undefined : findRangeError(endDate, endRange);
  const errorText =
    effectiveDate === '' ? t('date.required') : code && getFieldErrorText(code);

  return {
    effectiveDate: {
      value: effectiveDate,
      range,
      initialDate: code ? today : effectiveDate,
      error: isMoveDate ? undefined : errorText,
    },
    endDate: {
      value: endDate,
      range: endRange,
      initialDate: endDate === '' || endCode ? endRange.earliest : endDate,
      error: endCode && t(`date.end.${endCode}`),
    },
  };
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
  const { effectiveDate, endDate } = useDraftDates();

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
  return addressError ?? effectiveDate.error ?? endDate.error;
}
