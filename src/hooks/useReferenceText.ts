import { useTranslation } from 'react-i18next';
import type {
  Institution,
  MoveNotification,
  NoticePerson,
  RequestVersion,
} from '../types/api';
import { joinIsolated } from '../utils/bidi';
import { listCustomers } from '../utils/household';
import { listNoticeMemberNames, listNoticePeople } from '../utils/move';
import { listMemberNames } from '../utils/request';

/** Prints customer references under the labels that the server resolves. */
export function useReferenceText() {
  const { t } = useTranslation('newRequest');

  /** Translates the server's default labels, which are in English. Any other `label` is returned unchanged. */
  function translateLabel(label: string | null | undefined): string {
    const translations = new Map(
      Object.entries(
        t('institutions.reference.labels', { returnObjects: true }),
      ),
    );
    return label
      ? (translations.get(label) ?? label)
      : t('notice.customerReference');
  }

  function getReferenceLabel(
    institution: Institution,
    submittedLabel?: string,
  ): string {
    // A record that an earlier release cached has only `referenceLabel`.
    return translateLabel(
      submittedLabel ??
        institution.resolvedReferenceLabel ??
        institution.referenceLabel,
    );
  }

  /** Prints one line for each of `people`. Returns undefined if no line has content. */
  function describePeople(
    people: Pick<NoticePerson, 'fullName' | 'customerReference'>[],
    label: string,
    includeNames: boolean,
  ): string | undefined {
    const lines = people.map(({ fullName, customerReference }) =>
      joinIsolated(
        [
          includeNames && fullName,
          customerReference && joinIsolated([label, customerReference], ': '),
        ],
        ' · ',
      ),
    );
    return lines.join('\n') || undefined;
  }

  /** Returns "Account number: 00482211". For a household, each customer of `institution` has a line that starts with their name. */
  function describeCustomers(
    version: RequestVersion,
    institution: Institution,
  ): string | undefined {
    return describePeople(
      listCustomers(version, institution.id).map(
        ({ memberName, reference }) => ({
          fullName: memberName ?? version.requesterName,
          customerReference: reference,
        }),
      ),
      getReferenceLabel(institution, version.referenceLabels?.[institution.id]),
      listMemberNames(version).length > 0,
    );
  }

  /** Like `describeCustomers`, for the people whom `notice` names. */
  function describeNoticeCustomers(
    notice: MoveNotification,
  ): string | undefined {
    return describePeople(
      listNoticePeople(notice),
      translateLabel(notice.referenceLabel),
      listNoticeMemberNames(notice).length > 0,
    );
  }

  return {
    translateLabel,
    getReferenceLabel,
    describeCustomers,
    describeNoticeCustomers,
  };
}
