import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { useErrorText, usePeopleText, useSignedInUser } from '../../../hooks';
import { useAppSelector } from '../../../redux/hooks';
import type { FieldErrorCode } from '../../../types/api';
import { getShortName, isSameName } from '../../../utils/household';
import {
  findFieldError,
  MAX_LINE_LENGTH,
  nameSchema,
} from '../../../utils/schemas';

/** The draft's members as the form prints them, and the errors in their names. */
export function useHousehold() {
  const { t } = useTranslation('newRequest');
  const { fullName: requesterName } = useSignedInUser();
  const { getFieldErrorText } = useErrorText();
  // Selects only the names, so a keystroke in a member's reference does not re-render the caller.
  const memberNames = useAppSelector(
    ({ draft }) => draft.householdMembers.map(({ fullName }) => fullName),
    shallowEqual,
  );
  const { formatNames } = usePeopleText();

  /** `memberIndex` is null for the requester. */
  function getDisplayName(memberIndex: number | null): string {
    if (memberIndex === null) {
      return t('household.you');
    }
    return (
      getShortName(memberNames[memberIndex], memberNames) ||
      t('household.unnamed', { number: memberIndex + 1 })
    );
  }

  function getNameErrorText(code: FieldErrorCode): string {
    if (code === 'required') {
      return t('household.nameRequired');
    }
    return code === 'duplicate'
      ? t('household.nameDuplicate')
      : getFieldErrorText(code, MAX_LINE_LENGTH);
  }

  const nameErrors = memberNames.map((name, index) => {
    const isDuplicate = [requesterName, ...memberNames.slice(0, index)].some(
      other => isSameName(other, name),
    );
    const code =
      findFieldError(nameSchema, name) ??
      (isDuplicate ? 'duplicate' : undefined);
    return code && getNameErrorText(code);
  });

  return {
    memberNames,
    nameErrors,
    validationError: nameErrors.some(Boolean)
      ? t('validation.memberInvalid')
      : undefined,
    getDisplayName,
    getNameErrorText,
    formatNames,
  };
}
