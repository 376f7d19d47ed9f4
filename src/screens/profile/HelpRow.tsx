import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Mail from 'lucide-react-native/icons/mail';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { version } from '../../../app.json';
import {
  Banner,
  BottomSheet,
  Caption,
  IconRow,
  RowGroup,
  Skeleton,
  SkeletonGroup,
  Typography,
  useOpenLink,
} from '../../components';
import { useOperator } from '../../hooks';
import { buildMailUrl } from '../../utils/mail-url';

/** Loads the operator with Profile, so that the sheet has it offline. */
export function HelpRow() {
  const { t } = useTranslation(['profile', 'common']);
  const { operator, privacyUrl, hasFailed, refetch } = useOperator();
  const openLink = useOpenLink();
  const [isOpen, setIsOpen] = useState(false);

  /** Closes the sheet, which would cover the toast of a failure. */
  function closeAndOpenLink(url: string) {
    setIsOpen(false);
    openLink(url);
  }

  return (
    <>
      <IconRow
        icon={LifeBuoy}
        label={t('help.title')}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        visible={isOpen}
        title={t('help.title')}
        onClose={() => setIsOpen(false)}
      >
        {operator && (
          <Typography color="secondary">
            {t('help.runBy', { name: operator.name })}
          </Typography>
        )}
        {!operator && hasFailed && (
          <Banner
            tone="warning"
            icon={WifiOff}
            message={t('help.failed')}
            action={{ label: t('common:actions.retry'), onPress: refetch }}
          />
        )}
        {!operator && !hasFailed && (
          <SkeletonGroup gap="md">
            <Skeleton width="80%" height={18} />
            <Skeleton height={50} />
          </SkeletonGroup>
        )}
        <RowGroup>
          {operator && (
            <IconRow
              icon={Mail}
              label={t('help.email')}
              value={operator.supportEmail}
              onPress={() =>
                closeAndOpenLink(buildMailUrl(operator.supportEmail))
              }
            />
          )}
          <IconRow
            icon={ShieldCheck}
            label={t('common:privacyPolicy')}
            onPress={() => closeAndOpenLink(privacyUrl)}
          />
        </RowGroup>
        <Caption align="center">{t('help.version', { version })}</Caption>
      </BottomSheet>
    </>
  );
}
