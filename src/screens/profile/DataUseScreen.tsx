import Clock from 'lucide-react-native/icons/clock';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Eye from 'lucide-react-native/icons/eye';
import FileText from 'lucide-react-native/icons/file-text';
import Landmark from 'lucide-react-native/icons/landmark';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Column,
  IconDisc,
  LinkButton,
  Row,
  StackScreen,
  Typography,
  useOpenLink,
} from '../../components';
import { useOperator } from '../../hooks';
import { spacing } from '../../themes';

const sections = [
  { key: 'collected', icon: FileText },
  { key: 'reviewers', icon: Eye },
  { key: 'institutions', icon: Landmark },
  { key: 'phone', icon: Smartphone },
  { key: 'retention', icon: Clock },
  { key: 'choices', icon: ShieldCheck },
] as const;

export function DataUseScreen() {
  const { t } = useTranslation(['profile', 'common']);
  const { operator, privacyUrl } = useOperator();
  const openLink = useOpenLink();

  function describeDocumentRetention() {
    if (operator === undefined) {
      return t('dataUse.retention.unknown');
    }
    const count = operator.documentRetentionDays;
    return count === null
      ? t('dataUse.retention.untilDeletion')
      : t('dataUse.retention.days', { count });
  }

  return (
    <StackScreen title={t('dataUse.title')} contentStyle={{ gap: spacing.xl }}>
      <Card tone="success">
        <Typography variant="medium">{t('dataUse.introduction')}</Typography>
      </Card>
      {sections.map(({ key, icon }) => (
        <Row key={key} gap="md" align="stretch">
          <IconDisc icon={icon} />
          <Column fill gap={2}>
            <Typography variant="strong" role="heading">
              {t(`dataUse.${key}.title`)}
            </Typography>
            <Typography color="secondary">
              {key === 'retention' && `${describeDocumentRetention()} `}
              {t(`dataUse.${key}.text`)}
            </Typography>
          </Column>
        </Row>
      ))}
      <LinkButton
        icon={ExternalLink}
        label={t('common:privacyPolicy')}
        onPress={() => openLink(privacyUrl)}
      />
    </StackScreen>
  );
}
