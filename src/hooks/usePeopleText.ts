import { useTranslation } from 'react-i18next';
import type { MoveNotification, RequestContent } from '../types/api';
import { joinIsolated } from '../utils/bidi';
import { getShortName } from '../utils/household';
import { listNoticeMemberNames, listNoticePeople } from '../utils/move';
import { listMemberNames } from '../utils/request';

/** Prints the people of a household. */
export function usePeopleText() {
  const { t } = useTranslation(['request', 'newRequest']);

  /** Returns "Dev, Anika and Ravi". */
  function formatNames(names: string[]): string {
    const first = joinIsolated(names.slice(0, -1));
    return first === ''
      ? joinIsolated(names)
      : t('newRequest:household.namePair', { first, last: names.at(-1) });
  }

  const shortenNames = (names: string[]) =>
    names.map(name => getShortName(name, names));

  /** Returns "You, Dev and Anika", or undefined if `request` has no member. */
  function describeHousehold(request: RequestContent): string | undefined {
    const names = shortenNames(listMemberNames(request));
    return names.length > 0
      ? formatNames([t('newRequest:household.you'), ...names])
      : undefined;
  }

  /** Returns "For you and Anika", or undefined if `notice` names no member. */
  function describeNoticePeople(notice: MoveNotification): string | undefined {
    const names = shortenNames(listNoticeMemberNames(notice));
    if (names.length === 0) {
      return undefined;
    }
    const hasRequester = listNoticePeople(notice)[0].isRequester;
    return t('people.for', {
      names: formatNames(hasRequester ? [t('people.you'), ...names] : names),
    });
  }

  return { formatNames, describeHousehold, describeNoticePeople };
}
