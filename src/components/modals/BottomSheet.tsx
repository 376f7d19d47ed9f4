import X from 'lucide-react-native/icons/x';
import {
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  StyleSheet,
  useWindowDimensions,
  View,
  type GestureResponderEvent,
  type ViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  durations,
  radii,
  spacing,
  useReducedMotion,
  useTheme,
} from '../../themes';
import { IconButton } from '../buttons/IconButton';
import { FormScrollView } from '../layout/FormScrollView';
import { Typography } from '../typography/Typography';
import { Overlay } from './Overlay';

const CLOSE_DISTANCE = 80;

/**
 * Returns the handlers for a drag handle and the offset that follows the finger.
 * The offset returns to 0 after each drag, since `onClose` may keep the sheet open.
 */
function useDragToClose(onClose: () => void) {
  const isMotionReduced = useReducedMotion();
  const [translateY] = useState(() => new Animated.Value(0));
  const startY = useRef(0);

  function getDistance(event: GestureResponderEvent): number {
    return Math.max(0, event.nativeEvent.pageY - startY.current);
  }

  function resetOffset() {
    if (isMotionReduced) {
      translateY.setValue(0);
      return;
    }
    Animated.timing(translateY, {
      toValue: 0,
      duration: durations.short,
      useNativeDriver: true,
    }).start();
  }

  const dragHandlers: ViewProps = {
    onStartShouldSetResponder: () => true,
    onResponderGrant: event => {
      startY.current = event.nativeEvent.pageY;
    },
    onResponderMove: event => translateY.setValue(getDistance(event)),
    onResponderTerminationRequest: () => false,
    onResponderTerminate: resetOffset,
    onResponderRelease: event => {
      resetOffset();
      if (getDistance(event) >= CLOSE_DISTANCE) {
        onClose();
      }
    },
  };

  return { dragHandlers, translateY };
}

interface BottomSheetProps extends PropsWithChildren {
  visible: boolean;
  onClose: () => void;
  title: string;
  /** Replaces the printed title, which still names the sheet for screen readers. */
  heading?: ReactNode;
  /** Fixed below the content and above the keyboard. */
  footer?: ReactNode;
  /** Pass false for a list: the sheet takes the full height, and the content gets no padding. */
  scrollable?: boolean;
  /** Set while the sheet's call runs: it stays open whatever `visible` is, and cannot be edited. */
  isLocked?: boolean;
}

function OpenSheet({
  onClose,
  title,
  heading,
  footer,
  scrollable = true,
  isLocked = false,
  children,
}: Omit<BottomSheetProps, 'visible'>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { dragHandlers, translateY } = useDragToClose(onClose);

  return (
    <Overlay
      label={title}
      position="bottom"
      isLocked={isLocked}
      onClose={onClose}
    >
      <Animated.View
        style={[
          styles.sheet,
          !scrollable && { height },
          {
            backgroundColor: colors.elevated,
            paddingBottom: insets.bottom + spacing.sm,
            transform: [{ translateY }],
          },
        ]}
      >
        <View style={[styles.handle, { backgroundColor: colors.border }]} />
        <View {...(!isLocked && dragHandlers)} style={styles.header}>
          <View style={styles.fill}>
            {heading ?? <Typography variant="heading">{title}</Typography>}
          </View>
          <IconButton
            icon={X}
            label={t('actions.close')}
            color="secondary"
            onPress={onClose}
          />
        </View>
        {scrollable ? (
          <FormScrollView contentContainerStyle={styles.content}>
            {children}
          </FormScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? (
          <View style={[styles.footer, { borderTopColor: colors.border }]}>
            {footer}
          </View>
        ) : null}
      </Animated.View>
    </Overlay>
  );
}

/** Each opening mounts the sheet afresh, so no drag offset carries over. */
export function BottomSheet({ visible, ...sheetProps }: BottomSheetProps) {
  return visible || sheetProps.isLocked ? <OpenSheet {...sheetProps} /> : null;
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    marginTop: spacing.md,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  handle: {
    position: 'absolute',
    top: spacing.sm,
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: radii.full,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.sm,
  },
  fill: { flex: 1 },
  content: {
    gap: spacing.md,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: 1,
  },
});
