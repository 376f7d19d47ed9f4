import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Caption, Card, Row, Typography } from '../../../components';
import { useAddressText } from '../../../hooks/useAddressText';
import { useFormatters } from '../../../i18n';
import type { RequestDetail, RequestVersion } from '../../../types/api';
import { joinIsolated } from '../../../utils/bidi';
import { listCustomers } from '../../../utils/household';
import { listVersionChanges, type VersionChange } from './request-changes';

interface ResubmissionCardProps {
  request: RequestDetail;
  previousVersion: RequestVersion;
}

export function ResubmissionCard({
  request,
  previousVersion,
}: ResubmissionCardProps) {
  const { t } = useTranslation(['admin', 'request']);
  const { formatDate } = useFormatters();
  const { listAddressLines } = useAddressText();
  const changes = listVersionChanges(previousVersion, request);

  const getInstitutionName = (institutionId: string) =>
    request.institutions.find(({ id }) => id === institutionId)?.name;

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

  /** A document that retention has erased has no file name, so it gets a generic one. */
  const formatFileNames = (documentIds: string[]) =>
    joinIsolated(
      documentIds.map(
        documentId =>
          request.documents.find(({ id }) => id === documentId)?.fileName ??
          request.review?.removedFileNames[documentId] ??
          t('request:erased.fileName'),
      ),
    );

  function describeChange(change: VersionChange): string {
    switch (change.kind) {
      case 'name':
        return t('changes.name', { value: change.previousValue });
      case 'effectiveDate':
        return t('changes.effectiveDate', {
          value: formatDate(change.previousValue),
        });
      case 'endDate':
        return change.previousValue
          ? t('changes.endDate', { value: formatDate(change.previousValue) })
          : t('changes.noEndDate');
      case 'membersAdded':
      case 'membersRemoved':
      case 'unlistedAdded':
      case 'unlistedRemoved':
        return t(`changes.${change.kind}`, {
          value: joinIsolated(change.names),
        });
      case 'customers':
        return t('changes.customers', {
          institution: getInstitutionName(change.institutionId),
          previousValue: formatCustomers(previousVersion, change.institutionId),
          value: formatCustomers(request, change.institutionId),
        });
      case 'currentAddress':
      case 'newAddress':
        return t(`changes.${change.kind}`, {
          value: joinIsolated(listAddressLines(change.previousAddress)),
        });
      case 'documentsAdded':
        return t('changes.documentsAdded', {
          count: change.ids.length,
          value: formatFileNames(change.ids),
        });
      case 'documentsRemoved':
        return t('changes.documentsRemoved', {
          count: change.ids.length,
          value: formatFileNames(change.ids),
        });
      case 'customerReference':
        return t('changes.customerReference', {
          institution: getInstitutionName(change.institutionId),
          previousValue: change.previousValue ?? t('changes.noReference'),
          value: change.value ?? t('changes.noReference'),
        });
      case 'institutionsAdded':
      case 'institutionsRemoved':
        return t(`changes.${change.kind}`, {
          value: joinIsolated(
            request.institutions
              .filter(({ id }) => change.ids.includes(id))
              .map(({ name }) => name),
          ),
        });
      default:
        return t(`changes.${change.kind}`);
    }
  }

  return (
    <Card stripe="info" gap="md">
      {previousVersion.adminNote ? (
        <View>
          <Caption>
            {t('review.earlierNote', { version: previousVersion.version })}
          </Caption>
          <Typography selectable>{previousVersion.adminNote}</Typography>
        </View>
      ) : null}
      <View>
        <Caption>{t('changes.title')}</Caption>
        {changes.length === 0 && (
          <Typography color="warning">{t('changes.none')}</Typography>
        )}
        {changes.map((change, index) => (
          <Row key={index} gap="sm" align="stretch">
            <Typography aria-hidden color="info">
              •
            </Typography>
            <Typography style={styles.changeText}>
              {describeChange(change)}
            </Typography>
          </Row>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  changeText: { flex: 1 },
});
