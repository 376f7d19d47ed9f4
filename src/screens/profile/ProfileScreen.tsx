import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Avatar,
  Badge,
  IconRow,
  RowGroup,
  Screen,
  Typography,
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

export function ProfileScreen({ navigation }: TabScreenProps<'Profile'>) {
  const { t } = useTranslation(['profile', 'devices']);
  const { fullName, email, role } = useSignedInUser();
  const tabBarInset = useTabBarInset();
  const [isDeletionOpen, setIsDeletionOpen] = useState(false);

  return (
    <Screen contentStyle={{ paddingBottom: tabBarInset }}>
      <View style={styles.identity}>
        <Avatar name={fullName} size={80} />
        <Typography
          variant="heading"
          align="center"
          style={[styles.text, styles.spaced]}
        >
          {fullName}
        </Typography>
        <Typography color="secondary" align="center" style={styles.text}>
          {email}
        </Typography>
        {role === 'admin' && (
          <Badge
            tone="info"
            icon={ShieldCheck}
            label={t('admin')}
            style={styles.spaced}
          />
        )}
      </View>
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
  identity: { alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  text: { alignSelf: 'stretch' },
  spaced: { marginTop: spacing.sm },
});
