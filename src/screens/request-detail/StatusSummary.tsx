import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconDisc, Typography } from '../../components';
import { statusAppearances, summarizeStatus } from '../../components/request';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../themes';
import type { Request, RequestDetail } from '../../types/api';

export function StatusSummary({
  request,
}: {
  request: Request | RequestDetail;
}) {
  const { t } = useTranslation('request');
  const { title, message } = summarizeStatus(request, t);
  const appearance =
    request.status === 'approved'
      ? ({ icon: Check, tone: 'accent' } as const)
      : statusAppearances[request.status];
  useAnnouncement(`${title}. ${message}`);

  return (
    <View style={styles.summary}>
      <IconDisc size={52} {...appearance} />
      <View style={styles.text}>
        <Typography variant="heading">{title}</Typography>
        <Typography color="secondary">{message}</Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingBottom: 2,
  },
  text: { flex: 1 },
});
