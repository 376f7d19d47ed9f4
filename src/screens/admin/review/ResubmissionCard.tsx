import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Caption, Card, Row, Typography } from '../../../components';
import type { RequestDetail, RequestVersion } from '../../../types/api';
import { useVersionChanges } from './useVersionChanges';

interface ResubmissionCardProps {
  request: RequestDetail;
  previousVersion: RequestVersion;
}

export function ResubmissionCard({
  request,
  previousVersion,
}: ResubmissionCardProps) {
  const { t } = useTranslation('admin');
  const changes = useVersionChanges(previousVersion, request);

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
            <Typography fill>{change}</Typography>
          </Row>
        ))}
      </View>
    </Card>
  );
}
