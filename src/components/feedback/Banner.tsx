import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks';
import {
  fonts,
  radii,
  sizes,
  spacing,
  useTheme,
  type Tone,
} from '../../themes';
import { Icon } from '../badges/Icon';
import type { ButtonAction } from '../buttons/Button';
import { IconButton } from '../buttons/IconButton';
import { LinkButton } from '../buttons/LinkButton';
import { Touchable } from '../buttons/Touchable';
import { Column } from '../layout/Flex';
import { Typography } from '../typography/Typography';

const defaultIcons = {
  success: CircleCheck,
  warning: TriangleAlert,
  info: Info,
  danger: CircleAlert,
  neutral: Info,
};

interface BannerProps {
  message: string;
  tone: Tone;
  icon?: LucideIcon;
  title?: string;
  /** Spans the screen without rounded corners, for a state such as offline. */
  fullWidth?: boolean;
  /** Makes the whole banner a button. Do not combine it with `action` or `onDismiss`. */
  onPress?: () => void;
  action?: ButtonAction;
  onDismiss?: () => void;
}

/** A warning or danger banner is announced when it appears, unless it is a button. */
export function Banner({
  message,
  tone,
  icon = defaultIcons[tone],
  title,
  fullWidth = false,
  onPress,
  action,
  onDismiss,
}: BannerProps) {
  const { t } = useTranslation();
  const { fill } = useTheme().tones[tone];
  const accessibleLabel = title ? `${title}. ${message}` : message;
  const isAlert = (tone === 'danger' || tone === 'warning') && !onPress;
  useAnnouncement(isAlert ? accessibleLabel : undefined);

  const bannerStyle = [
    styles.banner,
    fullWidth ? styles.fullWidth : styles.inset,
    Boolean(title || action) && styles.topAligned,
    { backgroundColor: fill },
  ];
  const content = (
    <>
      <Icon icon={icon} size={18} color={tone} />
      <Column fill>
        {title ? (
          <Typography variant="label" color={tone} style={styles.title}>
            {title}
          </Typography>
        ) : null}
        <Typography
          role={isAlert ? 'alert' : undefined}
          variant={title ? 'caption' : 'captionMedium'}
          color={tone}
        >
          {message}
        </Typography>
        {action && <LinkButton {...action} tone={tone} style={styles.action} />}
      </Column>
      {onDismiss && (
        <IconButton
          icon={X}
          size={18}
          color={tone}
          label={t('actions.dismiss')}
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </>
  );

  if (onPress) {
    return (
      <Touchable
        role="button"
        aria-label={accessibleLabel}
        onPress={onPress}
        style={bannerStyle}
      >
        {content}
        <Icon icon={ChevronRight} size={18} color={tone} />
      </Touchable>
    );
  }
  return <View style={bannerStyle}>{content}</View>;
}

/** Renders nothing without a `message`. */
export function ErrorBanner({ message }: { message: string | undefined }) {
  return message ? <Banner tone="danger" message={message} /> : null;
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  inset: { padding: spacing.md, borderRadius: radii.input },
  fullWidth: { paddingVertical: 10, paddingHorizontal: spacing.gutter },
  topAligned: { alignItems: 'flex-start' },
  title: { fontFamily: fonts.bold },
  // Negative margins keep a 44-point target without enlarging the banner.
  action: {
    alignSelf: 'flex-start',
    marginTop: -spacing.xs,
    marginBottom: -10,
  },
  dismiss: { margin: -spacing.md, marginLeft: -spacing.sm },
});
