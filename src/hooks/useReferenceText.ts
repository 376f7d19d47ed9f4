import { useTranslation } from 'react-i18next';
import type {
  Institution,
  MoveNotification,
  RequestVersion,
} from '../types/api';
import { joinIsolated } from '../utils/bidi';

/** Prints customer references under the labels that the server resolves. */
export function useReferenceText() {
  const { t } = useTranslation('newRequest');

  /** The server's usual labels are in English. Any other label is printed as it is. */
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

  /** Returns "Account number: 00482211", or undefined if `version` has no reference for `institution`. */
  function describeReference(
    version: RequestVersion,
    institution: Institution,
  ): string | undefined {
    const reference = version.customerReferences?.[institution.id];
    if (reference === undefined) {
      return undefined;
    }
    const submittedLabel = version.referenceLabels?.[institution.id];
    const label = getReferenceLabel(institution, submittedLabel);
    return joinIsolated([label, reference], ': ');
  }

  /** Like `describeReference`, for the reference that `notice` carries. */
  function describeNoticeReference({
    referenceLabel,
    customerReference,
  }: MoveNotification): string | undefined {
    return customerReference
      ? joinIsolated([translateLabel(referenceLabel), customerReference], ': ')
      : undefined;
  }

  return {
    translateLabel,
    getReferenceLabel,
    describeReference,
    describeNoticeReference,
  };
}
