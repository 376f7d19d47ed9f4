import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, SectionTitle, Typography } from '../../components';
import {
  AddressRoute,
  DocumentThumbnail,
  Timeline,
} from '../../components/request';
import { spacing } from '../../themes';
import type { Request, RequestDetail } from '../../types/api';
import { EarlierVersionCard } from './EarlierVersionCard';
import { RequestInstitutions } from './RequestInstitutions';
import { StatusSummary } from './StatusSummary';
import { TellMoreButton } from './TellMoreButton';
import { UnloadedSections } from './UnloadedSections';
import { WithdrawAction } from './WithdrawAction';

interface RequestSectionsProps {
  request: Request;
  /** Undefined while only the list's copy of the request is on the phone. */
  detail: RequestDetail | undefined;
}

export function RequestSections({ request, detail }: RequestSectionsProps) {
  const { t } = useTranslation('request');
  const navigation = useNavigation();
  const { status, adminNote, userMessage } = request;
  const { documents = [], earlierVersions = [] } = detail ?? {};

  return (
    <>
      <StatusSummary request={detail ?? request} />
      {adminNote ? (
        <Card stripe="danger" style={styles.note}>
          <Typography variant="caption" color="secondary">
            {t('detail.note')}
          </Typography>
          <Typography variant="regular" selectable>
            {adminNote}
          </Typography>
        </Card>
      ) : null}
      <Card>
        <AddressRoute
          currentAddress={request.currentAddress}
          newAddress={request.newAddress}
          effectiveDate={request.effectiveDate}
        />
      </Card>

      {detail ? (
        <>
          <SectionTitle title={t('detail.institutions')} />
          <RequestInstitutions request={detail} />
          {status === 'approved' && <TellMoreButton request={detail} />}
        </>
      ) : (
        <UnloadedSections request={request} />
      )}

      {documents.length > 0 && (
        <>
          <SectionTitle title={t('detail.documents')} />
          <View style={styles.documents}>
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
          </View>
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

const styles = StyleSheet.create({
  note: { gap: spacing.xs },
  documents: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
