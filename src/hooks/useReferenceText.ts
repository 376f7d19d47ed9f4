import { useTranslation } from 'react-i18next';
import type { Institution, RequestVersion } from '../types/api';
import { joinIsolated } from '../utils/bidi';

/** Prints customer references under the labels that the server resolves. */
export function useReferenceText() {
  const { t } = useTranslation('newRequest');

  /** The server's usual labels are in English. Any other label is printed as it is. */
  function getReferenceLabel(
    institution: Institution,
    submittedLabel?: string,
  ): string {
    // A record that an earlier release cached has only `referenceLabel`.
    const label =
      submittedLabel ??
      institution.resolvedReferenceLabel ??
      institution.referenceLabel ??
      t('notice.customerReference');
    const translations = new Map(
      Object.entries(
        t('institutions.reference.labels', { returnObjects: true }),
      ),
    );
    return translations.get(label) ?? label;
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

  return { getReferenceLabel, describeReference };
}
