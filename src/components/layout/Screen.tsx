import { usePreventRemove } from '@react-navigation/native';
import {
  useState,
  type PropsWithChildren,
  type ReactNode,
  type Ref,
} from 'react';
import {
  StyleSheet,
  View,
  type ScrollView,
  type ScrollViewProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, useTheme } from '../../themes';
import { useToastInset } from '../feedback/ToastProvider';
import { FormScrollView } from './FormScrollView';
import { InputLockContext } from './input-lock';
import { KeyboardSafeView } from './KeyboardSafeView';

interface ScreenProps extends PropsWithChildren {
  /** Fixed above the content: the header, then any full-width banner. */
  header?: ReactNode;
  /** Fixed below the content and above the keyboard. */
  footer?: ReactNode;
  /** Pass false for content that scrolls by itself; it then gets no padding. */
  scrollable?: boolean;
  /** Set while the screen's call runs: it can be neither left nor edited. */
  isLocked?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  refreshControl?: ScrollViewProps['refreshControl'];
  scrollRef?: Ref<ScrollView | null>;
}

/** Blocks Android's back button and the iOS back swipe. A component, since a screen outside a navigator has no route. */
function RemovalBlocker() {
  usePreventRemove(true, () => {});
  return null;
}

function Footer({ children }: PropsWithChildren) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  useToastInset(height);

  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[
        styles.footer,
        {
          borderTopColor: colors.border,
          paddingBottom: insets.bottom + spacing.sm,
        },
      ]}
    >
      {children}
    </View>
  );
}

export function Screen({
  header,
  footer,
  scrollable = true,
  isLocked = false,
  contentStyle,
  refreshControl,
  scrollRef,
  children,
}: ScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const contentInset = footer ? 0 : insets.bottom;

  return (
    <KeyboardSafeView
      hasBottomInset={Boolean(footer)}
      style={{ backgroundColor: colors.background }}
    >
      <InputLockContext value={isLocked}>
        {isLocked && <RemovalBlocker />}
        {header}
        {scrollable ? (
          <FormScrollView
            scrollRef={scrollRef}
            refreshControl={refreshControl}
            style={styles.fill}
            contentContainerStyle={[
              styles.content,
              { paddingBottom: contentInset + spacing.xl },
              contentStyle,
            ]}
          >
            {children}
          </FormScrollView>
        ) : (
          <View style={[styles.fill, contentStyle]}>{children}</View>
        )}
        {footer ? <Footer>{footer}</Footer> : null}
      </InputLockContext>
    </KeyboardSafeView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: 1,
  },
});
