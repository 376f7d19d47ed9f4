import { useTranslation } from 'react-i18next';
import type { MoveNotification } from '../../types/api';
import { isUnlisted, listNoticePeople, type MoveRow } from '../../utils/move';
import { getProblem } from './delivery-state';

/** An institution responds once for a whole notice, so it is unknown which of several people it could not find. */
export function getNotFoundSubject(notice: MoveNotification) {
  const [person, ...others] = listNoticePeople(notice);
  if (others.length > 0) {
    return 'several';
  }
  return person.isRequester ? 'requester' : 'member';
}

/** Returns the function that says why a row needs the requester. */
export function useProblemText() {
  const { t } = useTranslation('request');

  return (row: MoveRow): string => {
    if (isUnlisted(row)) {
      return t(row.isCorrected ? 'unlisted.corrected' : 'unlisted.problem');
    }
    const problem = getProblem(row);
    return problem === 'customer_not_found'
      ? t(`problem.customer_not_found.${getNotFoundSubject(row)}`, {
          name: listNoticePeople(row)[0].fullName,
        })
      : t(`problem.${problem}`);
  };
}
