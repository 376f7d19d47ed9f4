import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { IconButton, useToast } from '../../../components';
import { useErrorText } from '../../../hooks/useErrorText';
import type { OverviewPeriod } from '../../../redux/api';
import { useAppDispatch } from '../../../redux/hooks';
import { shareOverview } from '../../../redux/overview-thunk';
import { sizes, useTheme } from '../../../themes';

export function ShareOverviewButton({ period }: { period: OverviewPeriod }) {
  const { t } = useTranslation(['overview', 'common']);
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const { getErrorText } = useErrorText();
  const showToast = useToast();
  const [isSharing, setIsSharing] = useState(false);

  async function shareFile() {
    setIsSharing(true);
    try {
      await dispatch(shareOverview(period));
    } catch (error) {
      showToast(getErrorText(error), 'danger');
    }
    setIsSharing(false);
  }

  return isSharing ? (
    <ActivityIndicator
      aria-label={t('common:loading')}
      color={colors.secondaryText}
      style={styles.spinner}
    />
  ) : (
    <IconButton icon={Download} label={t('share')} onPress={shareFile} />
  );
}

const styles = StyleSheet.create({
  spinner: { width: sizes.touchTarget, height: sizes.touchTarget },
});
