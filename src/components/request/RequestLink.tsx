import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes, useTheme } from '../../themes';
import { joinIsolated } from '../../utils/bidi';
import { Touchable } from '../buttons/Touchable';
import { Typography } from '../typography/Typography';

interface RequestLinkProps {
  requestId: string;
  requesterName: string;
  referenceCode: string;
}

/** The row of a card that opens the approved request which the card is about. */
export function RequestLink({
  requestId,
  requesterName,
  referenceCode,
}: RequestLinkProps) {
  const { t } = useTranslation('admin');
  const { colors } = useTheme();
  const navigation = useNavigation();
  const requestText = joinIsolated([requesterName, referenceCode], ' · ');

  return (
    <Touchable
      role="button"
      aria-label={t('emails.openRequest', { request: requestText })}
      onPress={() => navigation.navigate('ReviewRequest', { requestId })}
      style={[styles.row, { borderColor: colors.border }]}
    >
      <Typography variant="captionMedium" style={styles.text}>
        {requestText}
      </Typography>
      <ChevronRight size={18} color={colors.secondaryText} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: 1,
    borderBottomWidth: 1,
  },
  text: { flex: 1 },
});
