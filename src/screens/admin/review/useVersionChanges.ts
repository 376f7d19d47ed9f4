import { useTranslation } from 'react-i18next';
import { useAddressText } from '../../../hooks';
import { useFormatters } from '../../../i18n';
import type { RequestDetail, RequestVersion } from '../../../types/api';
import { isIdenticalAddress } from '../../../utils/address';
import { joinIsolated } from '../../../utils/bidi';
import { listCustomers } from '../../../utils/household';
import { listMemberNames } from '../../../utils/request';
import { subtractValues } from './request-changes';

/** Returns a sentence for each difference between `previous` and the current version of `request`. */
export function useVersionChanges(
  previous: RequestVersion,
  request: RequestDetail,
): string[] {
  const { t } = useTranslation(['admin', 'request']);
  const { formatDate } = useFormatters();
  const { listAddressLines } = useAddressText();

  const getInstitutionName = (institutionId: string) =>
    request.institutions.find(({ id }) => id === institutionId)?.name;

  /** A document that retention has erased has no file name, so it gets a generic one. */
  const getFileName = (documentId: string) =>
    request.documents.find(({ id }) => id === documentId)?.fileName ??
    request.review?.removedFileNames[documentId] ??
    t('request:erased.fileName');

  function describeListChange(
    subject: 'documents' | 'members' | 'unlisted' | 'institutions',
    listValues: (version: RequestVersion) => string[] | undefined,
    getName: (value: string) => string | undefined = value => value,
  ) {
    const describeValues = (change: 'Added' | 'Removed', values: string[]) =>
      values.length > 0 &&
      t(`changes.${subject}${change}`, {
        count: values.length,
        value: joinIsolated(values.map(getName)),
      });

    const previousValues = listValues(previous);
    const currentValues = listValues(request);
    return [
      describeValues('Added', subtractValues(currentValues, previousValues)),
      describeValues('Removed', subtractValues(previousValues, currentValues)),
    ];
  }

  const describeAddressChange = (field: 'currentAddress' | 'newAddress') =>
    !isIdenticalAddress(previous[field], request[field]) &&
    t(`changes.${field}`, {
      value: joinIsolated(listAddressLines(previous[field])),
    });

  /** Returns "Maya Okafor (00482211), Dev Okafor". */
  const formatCustomers = (version: RequestVersion, institutionId: string) =>
    joinIsolated(
      listCustomers(version, institutionId).map(({ memberName, reference }) =>
        joinIsolated(
          [memberName ?? version.requesterName, reference && `(${reference})`],
          ' ',
        ),
      ),
    );

  function describeCustomerChange(id: string) {
    const previousCustomers = listCustomers(previous, id);
    const customers = listCustomers(request, id);
    if (JSON.stringify(previousCustomers) === JSON.stringify(customers)) {
      return undefined;
    }
    if (
      [...previousCustomers, ...customers].some(({ memberName }) => memberName)
    ) {
      return t('changes.customers', {
        institution: getInstitutionName(id),
        previousValue: formatCustomers(previous, id),
        value: formatCustomers(request, id),
      });
    }
    return t('changes.customerReference', {
      institution: getInstitutionName(id),
      previousValue:
        previous.customerReferences?.[id] ?? t('changes.noReference'),
      value: request.customerReferences?.[id] ?? t('changes.noReference'),
    });
  }

  const hasChanged = (
    field: 'requesterName' | 'effectiveDate' | 'endDate' | 'userMessage',
  ) => (previous[field] ?? '') !== (request[field] ?? '');

  return [
    ...describeListChange(
      'documents',
      version => version.documentIds,
      getFileName,
    ),
    hasChanged('requesterName') &&
      t('changes.name', { value: previous.requesterName }),
    describeAddressChange('currentAddress'),
    describeAddressChange('newAddress'),
    hasChanged('effectiveDate') &&
      t('changes.effectiveDate', { value: formatDate(previous.effectiveDate) }),
    hasChanged('endDate') &&
      (previous.endDate
        ? t('changes.endDate', { value: formatDate(previous.endDate) })
        : t('changes.noEndDate')),
    ...describeListChange('members', listMemberNames),
    ...describeListChange(
      'unlisted',
      version => version.unlistedInstitutionNames,
    ),
    ...describeListChange(
      'institutions',
      version => version.institutionIds,
      getInstitutionName,
    ),
    ...request.institutionIds
      .filter(id => previous.institutionIds.includes(id))
      .map(describeCustomerChange),
    hasChanged('userMessage') && t('changes.userMessage'),
  ].filter(sentence => typeof sentence === 'string');
}
