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
import type { RequestDetail } from '../../types/api';
import { EarlierVersionCard } from './EarlierVersionCard';
import { RequestInstitutions } from './RequestInstitutions';
import { StatusSummary } from './StatusSummary';
import { TellMoreButton } from './TellMoreButton';
import { WithdrawAction } from './WithdrawAction';

export function RequestSections({ request }: { request: RequestDetail }) {
  const { t } = useTranslation('request');
  const navigation = useNavigation();
  const { status, adminNote, userMessage, documents, earlierVersions } =
    request;

  return (
    <>
      <StatusSummary request={request} />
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

      <SectionTitle title={t('detail.institutions')} />
      <RequestInstitutions request={request} />
      {status === 'approved' && <TellMoreButton request={request} />}

      {documents.length > 0 && (
        <>
          <SectionTitle title={t('detail.documents')} />
          <View style={styles.documents}>
            {documents.map(document => (
              <DocumentThumbnail
                key={document.id}
                document={document}
                onPress={() =>
                  navigation.navigate('DocumentViewer', { source: document })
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

      <SectionTitle title={t('detail.timeline')} />
      <Timeline request={request} />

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
