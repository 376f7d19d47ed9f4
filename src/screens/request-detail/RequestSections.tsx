import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Caption,
  Card,
  Divider,
  Row,
  SectionTitle,
  Typography,
} from '../../components';
import {
  DocumentThumbnail,
  ErasedDocuments,
  Timeline,
} from '../../components/request';
import { useFormatters } from '../../i18n';
import type { Request, RequestDetail, RequestVersion } from '../../types/api';
import type { MoveRow } from '../../utils/move';
import { RequestSummary, VersionAddresses } from './RequestSummary';
import { WithdrawAction } from './WithdrawAction';

interface RequestSectionsProps {
  request: Request;
  /** Undefined while only the list's copy of the request is on the phone. */
  detail: RequestDetail | undefined;
  notices: MoveRow[];
  /** The section of the institutions. */
  children: ReactNode;
}

export function RequestSections({
  request,
  detail,
  notices,
  children,
}: RequestSectionsProps) {
  const { t } = useTranslation('request');
  const navigation = useNavigation();
  const { userMessage } = request;
  const { documents = [], earlierVersions = [] } = detail ?? {};

  return (
    <>
      <RequestSummary request={request} notices={notices} />
      {children}
      {detail && request.documentIds.length > 0 && (
        <SectionTitle title={t('detail.documents')} />
      )}
      {detail && <ErasedDocuments request={detail} />}
      {documents.length > 0 && (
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

/** Only a rejected version has a successor, so each earlier version has a reason and a note. */
function EarlierVersionCard({ version }: { version: RequestVersion }) {
  const { t } = useTranslation('request');
  const { formatDate } = useFormatters();

  return (
    <Card gap="md">
      <View>
        <Typography variant="strong">
          {t('detail.version', {
            version: version.version,
            date: formatDate(version.submittedAt),
          })}
        </Typography>
        <Caption>
          {t('summary.rejected.message', {
            reason: t(`rejectReason.${version.rejectReason ?? 'other'}`),
          })}
        </Caption>
      </View>
      <Typography selectable>{version.adminNote}</Typography>
      <Divider />
      <VersionAddresses version={version} />
    </Card>
  );
}
