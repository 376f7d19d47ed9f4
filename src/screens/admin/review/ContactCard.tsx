import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { Card, Touchable, Typography, useToast } from '../../../components';
import { sizes, spacing, useTheme } from '../../../themes';
import type { Review } from '../../../types/api';

export function ContactCard({ review }: { review: Review }) {
  const { t } = useTranslation('admin');
  const { colors } = useTheme();
  const showToast = useToast();
  const { requesterEmail: email, requesterPhone: phone } = review;
  const contacts = [
    {
      Icon: Mail,
      text: email,
      label: t('review.sendEmail', { email }),
      // An address may contain `?` or `&`, which would otherwise add headers to the message.
      url: `mailto:${email.split('@').map(encodeURIComponent).join('@')}`,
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
          onPress={() =>
            Linking.openURL(url).catch(() =>
              showToast(t('review.noAppForLink'), 'danger'),
            )
          }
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
