import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Touchable, Typography } from '../../../components';
import { useOpenLink } from '../../../hooks/useOpenLink';
import { sizes, spacing, useTheme } from '../../../themes';
import type { Review } from '../../../types/api';
import { buildMailUrl } from '../../../utils/mail-url';

export function ContactCard({ review }: { review: Review }) {
  const { t } = useTranslation('admin');
  const { colors } = useTheme();
  const openLink = useOpenLink();
  const { requesterEmail: email, requesterPhone: phone } = review;
  const contacts = [
    {
      Icon: Mail,
      text: email,
      label: t('review.sendEmail', { email }),
      url: buildMailUrl(email),
    },
    {
      Icon: Phone,
      text: phone,
      label: t('review.call', { phone }),
      url: `tel:${phone}`,
    },
  ];

  return (
    <Card style={styles.card}>
      {contacts.map(({ Icon, text, label, url }) => (
        <Touchable
          key={url}
          role="link"
          aria-label={label}
          onPress={() => openLink(url)}
          style={styles.row}
        >
          <Icon size={18} color={colors.link} />
          <Typography style={styles.text}>{text}</Typography>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs, paddingHorizontal: spacing.md },
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1 },
});
