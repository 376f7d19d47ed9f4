import {
  createContext,
  useCallback,
  useContext,
  useImperativeHandle,
  useRef,
  type Ref,
} from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { spacing } from '../../themes';

const FocusedFieldContext = createContext<(field: View | null) => void>(
  () => {},
);

/** Returns the function that a field calls on focus, to be kept in view. */
export function useFocusedFieldReporter() {
  return useContext(FocusedFieldContext);
}

interface VerticalBounds {
  top: number;
  height: number;
}

/** Returns the scroll distance that brings `field` into `viewport`. A field that does not fit shows its top. */
export function getRevealDistance(
  field: VerticalBounds,
  viewport: VerticalBounds,
): number {
  const distanceToTop = field.top - viewport.top;
  const overflow = distanceToTop + field.height + spacing.md - viewport.height;
  return Math.min(distanceToTop, Math.max(overflow, 0));
}

interface FormScrollViewProps extends Pick<
  ScrollViewProps,
  'children' | 'contentContainerStyle' | 'refreshControl'
> {
  scrollRef?: Ref<ScrollView | null>;
  style?: StyleProp<ViewStyle>;
}

/** Keeps the focused field, with its label and error, in view when focus moves or the keyboard opens. */
export function FormScrollView({
  scrollRef,
  style,
  ...scrollProps
}: FormScrollViewProps) {
  const viewportRef = useRef<View>(null);
  const scrollViewRef = useRef<ScrollView>(null);
  const focusedField = useRef<View | null>(null);
  const scrollOffset = useRef(0);
  useImperativeHandle<ScrollView | null, ScrollView | null>(
    scrollRef,
    () => scrollViewRef.current,
  );

  const revealField = useCallback((field: View | null) => {
    focusedField.current = field;
    field?.measureInWindow((_fieldX, fieldTop, _fieldWidth, fieldHeight) => {
      viewportRef.current?.measureInWindow((_x, top, _width, height) => {
        const distance = getRevealDistance(
          { top: fieldTop, height: fieldHeight },
          { top, height },
        );
        if (distance !== 0) {
          scrollViewRef.current?.scrollTo({
            y: scrollOffset.current + distance,
          });
        }
      });
    });
  }, []);

  return (
    <View
      ref={viewportRef}
      onLayout={() => revealField(focusedField.current)}
      style={[styles.viewport, style]}
    >
      <FocusedFieldContext value={revealField}>
        <ScrollView
          ref={scrollViewRef}
          // A hardware keyboard can then scroll content that has no control.
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          onContentSizeChange={() => revealField(focusedField.current)}
          scrollEventThrottle={16}
          onScroll={event => {
            scrollOffset.current = event.nativeEvent.contentOffset.y;
          }}
          {...scrollProps}
        />
      </FocusedFieldContext>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flexShrink: 1 },
});
