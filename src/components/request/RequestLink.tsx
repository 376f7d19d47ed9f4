import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../themes';
import { joinIsolated } from '../../utils/bidi';
import { Chevron } from '../badges/Icon';
import { TouchableRow } from '../buttons/Touchable';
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
    <TouchableRow
      role="button"
      aria-label={t('emails.openRequest', { request: requestText })}
      onPress={() => navigation.navigate('ReviewRequest', { requestId })}
      style={[styles.row, { borderColor: colors.border }]}
    >
      <Typography variant="captionMedium" fill>
        {requestText}
      </Typography>
      <Chevron />
    </TouchableRow>
  );
}

const styles = StyleSheet.create({
  row: { borderTopWidth: 1, borderBottomWidth: 1 },
});
