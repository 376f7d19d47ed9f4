import { useRef, useState, type PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useIsCompactHeight } from '../../hooks';
import { spacing, useTheme } from '../../themes';

/**
 * The part of a dialog above its fixed buttons. It scrolls to its end when the content grows, since errors and
 * warnings appear there. Its bottom border shows only while the content overflows.
 */
export function DialogScrollView({ children }: PropsWithChildren) {
  const { colors } = useTheme();
  const isCompactHeight = useIsCompactHeight();
  const scrollRef = useRef<ScrollView>(null);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = contentHeight > viewportHeight;

  function handleContentSizeChange(_width: number, height: number) {
    const isFirstLayout = contentHeight === 0;
    if (!isFirstLayout && height > contentHeight) {
      scrollRef.current?.scrollToEnd({ animated: false });
    }
    setContentHeight(height);
  }

  return (
    <ScrollView
      ref={scrollRef}
      // A hardware keyboard can then scroll content that has no control.
      tabIndex={0}
      onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
      onContentSizeChange={handleContentSizeChange}
      style={[
        styles.viewport,
        { borderColor: isOverflowing ? colors.border : colors.elevated },
      ]}
      contentContainerStyle={[
        styles.content,
        isCompactHeight && styles.compactContent,
      ]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  viewport: { borderBottomWidth: 1 },
  content: {
    gap: spacing.md,
    padding: spacing.xl,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.sm,
  },
  compactContent: { paddingHorizontal: spacing.md },
});
