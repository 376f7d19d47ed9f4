import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { useInstitutions } from '../../../hooks';
import {
  selectLinkedDetail,
  selectUnlistedNames,
} from '../../../redux/draft/draft-slice';
import { useAppSelector } from '../../../redux/hooks';
import type { Institution } from '../../../types/api';
import { joinIsolated } from '../../../utils/bidi';
import { listCustomers } from '../../../utils/household';
import { listOpenNotices } from '../../../utils/move';
import {
  customerReferenceSchema,
  findFieldError,
} from '../../../utils/schemas';

export function joinNames(institutions: Institution[]): string {
  return joinIsolated(institutions.map(({ name }) => name));
}

/** The draft's institutions, and the reason why they cannot be submitted, if there is one. */
export function useSelectedInstitutions() {
  const { t } = useTranslation('newRequest');
  const { institutions: active } = useInstitutions();
  const stored = useAppSelector(state => state.draft.institutions);
  // An institution's name or reference label may have changed since it was selected.
  const selected = useMemo(
    () => stored.map(item => active?.find(({ id }) => id === item.id) ?? item),
    [active, stored],
  );
  const unavailable = useMemo(
    () => selected.filter(item => active?.every(({ id }) => id !== item.id)),
    [active, selected],
  );
  const withInvalidReference = useAppSelector(
    ({ draft }) =>
      draft.institutions.filter(({ id }) =>
        listCustomers(draft, id).some(({ reference }) =>
          findFieldError(customerReferenceSchema, reference),
        ),
      ),
    shallowEqual,
  );
  const withoutCustomer = useAppSelector(
    ({ draft }) =>
      draft.institutions.filter(
        ({ id }) => listCustomers(draft, id).length === 0,
      ),
    shallowEqual,
  );
  const hasUnlisted = useAppSelector(selectUnlistedNames).length > 0;

  function getValidationError() {
    if (selected.length === 0) {
      return t(
        hasUnlisted
          ? 'validation.listedInstitutionRequired'
          : 'validation.institutionRequired',
      );
    }
    if (unavailable.length > 0) {
      return t('validation.institutionUnavailable', {
        count: unavailable.length,
        names: joinNames(unavailable),
      });
    }
    if (withoutCustomer.length > 0) {
      const names = joinNames(withoutCustomer);
      return t('validation.customerRequired', { names });
    }
    if (withInvalidReference.length > 0) {
      const names = joinNames(withInvalidReference);
      return t('validation.referenceInvalid', { names });
    }
    return undefined;
  }

  return { selected, unavailable, validationError: getValidationError() };
}

/** The institutions that have a notice of the draft's move, or are about to get one. */
export function useNotifiedIds(): string[] {
  const linkedDetail = useAppSelector(selectLinkedDetail);
  return useMemo(
    () =>
      (linkedDetail ? listOpenNotices(linkedDetail) : [])
        .filter(({ status }) => status !== 'failed')
        .map(({ institutionId }) => institutionId),
    [linkedDetail],
  );
}
