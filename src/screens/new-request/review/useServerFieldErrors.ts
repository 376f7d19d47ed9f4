import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../../hooks/useErrorText';
import { useAppSelector } from '../../../redux/hooks';
import type { FieldErrorCode } from '../../../types/api';
import { joinIsolated } from '../../../utils/bidi';
import { useHousehold } from '../household/useHousehold';

/** The server's `fieldErrors` as one message for each card of the Review step, which names the person or institution. */
export function useServerFieldErrors(
  fieldErrors: Record<string, FieldErrorCode>,
) {
  const { t } = useTranslation('newRequest');
  const { getFieldErrorText } = useErrorText();
  const { memberNames, getNameErrorText } = useHousehold();
  const institutions = useAppSelector(state => state.draft.institutions);
  const unlistedNames = useAppSelector(
    state => state.draft.unlistedInstitutionNames,
  );

  const getInstitutionName = (institutionId: string | undefined) =>
    institutions.find(({ id }) => id === institutionId)?.name;
  const prefixNames = (names: (string | undefined)[], message: string) =>
    joinIsolated([joinIsolated(names), message], ': ');

  const messages: {
    endDate?: string;
    household?: string;
    institutions?: string;
  } = {};
  for (const [path, code] of Object.entries(fieldErrors)) {
    const [field, key, memberField, memberKey] = path.split('.');
    const message = getFieldErrorText(code);
    if (field === 'endDate') {
      messages.endDate =
        code === 'too_early' || code === 'too_late'
          ? t(`date.end.${code}`)
          : message;
    } else if (field === 'householdMembers' && memberField === 'fullName') {
      messages.household ??= prefixNames(
        [memberNames[Number(key)]],
        getNameErrorText(code),
      );
    } else if (field === 'householdMembers') {
      messages.institutions ??= prefixNames(
        [getInstitutionName(memberKey), memberNames[Number(key)]],
        message,
      );
    } else if (field === 'householdOnlyInstitutionIds') {
      messages.institutions ??= prefixNames(
        [getInstitutionName(key)],
        t('household.customerRequired'),
      );
    } else if (field === 'customerReferences') {
      messages.institutions ??= prefixNames([getInstitutionName(key)], message);
    } else if (field === 'unlistedInstitutionNames') {
      messages.institutions ??= prefixNames(
        [unlistedNames[Number(key)]],
        message,
      );
    }
  }
  return messages;
}
