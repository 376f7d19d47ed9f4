import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, Card, Row, SectionTitle, Typography } from '../../components';
import {
  AddressRoute,
  DocumentThumbnail,
  ErasedDocuments,
  HouseholdLine,
  Timeline,
} from '../../components/request';
import type { Request, RequestDetail } from '../../types/api';
import type { MoveRow } from '../../utils/move';
import { listMemberNames } from '../../utils/request';
import { CorrectionChanges } from './CorrectionChanges';
import { EarlierVersionCard } from './EarlierVersionCard';
import type { FollowUp } from './follow-up/useFollowUp';
import { MoveBanner } from './MoveBanner';
import { MoveSummary } from './MoveSummary';
import { RequestInstitutions } from './RequestInstitutions';
import { StatusSummary } from './StatusSummary';
import { UnloadedSections } from './UnloadedSections';
import { WithdrawAction } from './WithdrawAction';

interface RequestSectionsProps {
  request: Request;
  /** Undefined while only the list's copy of the request is on the phone. */
  detail: RequestDetail | undefined;
  notices: MoveRow[];
  followUp: FollowUp;
  /** Replaces the list of institutions while the request's notices stand. */
  followUpSections: ReactNode;
}

export function RequestSections({
  request,
  detail,
  notices,
  followUp,
  followUpSections,
}: RequestSectionsProps) {
  const { t } = useTranslation('request');
  const navigation = useNavigation();
  const { status, adminNote, userMessage } = request;
  const { documents = [], earlierVersions = [] } = detail ?? {};

  return (
    <>
      <MoveBanner request={request} />
      {status === 'approved' ? (
        <MoveSummary request={request} notices={notices} />
      ) : (
        <StatusSummary request={request} />
      )}
      {adminNote ? (
        <Card stripe="danger" gap="xs">
          <Caption>{t('detail.note')}</Caption>
          <Typography variant="regular" selectable>
            {adminNote}
          </Typography>
        </Card>
      ) : null}
      {status !== 'approved' && (
        <>
          <CorrectionChanges request={request} />
          <Card gap="md">
            <AddressRoute
              currentAddress={request.currentAddress}
              newAddress={request.newAddress}
              effectiveDate={request.effectiveDate}
              endDate={request.endDate}
            />
            <HouseholdLine memberNames={listMemberNames(request)} />
          </Card>
        </>
      )}

      {detail ? (
        (followUpSections ?? (
          <RequestInstitutions request={detail} followUp={followUp} />
        ))
      ) : (
        <UnloadedSections request={request} />
      )}

      {detail && <ErasedDocuments request={detail} />}
      {documents.length > 0 && (
        <>
          <SectionTitle title={t('detail.documents')} />
          <Row wrap gap="md" align="stretch">
            {documents.map(document => (
              <DocumentThumbnail
                key={document.id}
                document={document}
                onPress={() =>
                  navigation.navigate('DocumentViewer', {
                    source: document,
                    documents,
                  })
                }
              />
            ))}
          </Row>
        </>
      )}

      {userMessage ? (
        <>
          <SectionTitle title={t('detail.message')} />
          <Typography selectable>{userMessage}</Typography>
        </>
      ) : null}

      {detail && (
        <>
          <SectionTitle title={t('detail.timeline')} />
          <Timeline request={detail} />
        </>
      )}

      {earlierVersions.length > 0 && (
        <SectionTitle title={t('detail.earlierVersions')} />
      )}
      {[...earlierVersions].reverse().map(version => (
        <EarlierVersionCard key={version.version} version={version} />
      ))}

      <WithdrawAction request={request} />
    </>
  );
}
