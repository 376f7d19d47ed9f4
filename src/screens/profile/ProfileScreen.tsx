import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Avatar,
  Badge,
  Column,
  IconRow,
  Row,
  RowGroup,
  Screen,
  Typography,
  useWrappingStyle,
} from '../../components';
import { useSignedInUser } from '../../hooks';
import type { TabScreenProps } from '../../navigation/types';
import { useTabBarInset } from '../../navigation/useTabBarInset';
import { spacing } from '../../themes';
import { AppearanceRow } from './AppearanceRow';
import { DeleteAccountDialog } from './DeleteAccountDialog';
import { ExportRow } from './ExportRow';
import { HelpRow } from './HelpRow';
import { LanguageRow } from './LanguageRow';
import { NotificationsRow } from './NotificationsRow';
import { SignOutRow } from './SignOutRow';

/** At a font scale of 1. A narrower name moves below the avatar. */
const MIN_NAME_WIDTH = 180;

export function ProfileScreen({ navigation }: TabScreenProps<'Profile'>) {
  const { t } = useTranslation(['profile', 'devices']);
  const { fullName, email, role } = useSignedInUser();
  const tabBarInset = useTabBarInset();
  const nameStyle = useWrappingStyle(MIN_NAME_WIDTH);
  const [isDeletionOpen, setIsDeletionOpen] = useState(false);

  return (
    <Screen contentStyle={{ paddingBottom: tabBarInset }}>
      <Row wrap gap="lg" rowGap="sm" style={styles.identity}>
        <Avatar name={fullName} size={64} />
        <Column style={nameStyle}>
          <Typography variant="heading">{fullName}</Typography>
          <Typography color="secondary">{email}</Typography>
          {role === 'admin' && (
            <Badge
              tone="info"
              icon={ShieldCheck}
              label={t('admin')}
              style={styles.badge}
            />
          )}
        </Column>
      </Row>
      <RowGroup>
        <IconRow
          icon={UserRound}
          label={t('details.title')}
          onPress={() => navigation.navigate('EditProfile')}
        />
        <IconRow
          icon={Smartphone}
          label={t('devices:title')}
          onPress={() => navigation.navigate('Devices')}
        />
        <NotificationsRow />
        <AppearanceRow />
        <LanguageRow />
      </RowGroup>
      <RowGroup>
        <IconRow
          icon={ShieldCheck}
          label={t('dataUse.title')}
          onPress={() => navigation.navigate('DataUse')}
        />
        <ExportRow />
        <HelpRow />
      </RowGroup>
      <RowGroup>
        <SignOutRow />
        <IconRow
          icon={Trash}
          tone="danger"
          label={t('deletion.action')}
          onPress={() => setIsDeletionOpen(true)}
        />
      </RowGroup>
      {isDeletionOpen && (
        <DeleteAccountDialog onClose={() => setIsDeletionOpen(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { paddingVertical: spacing.xs },
  badge: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
