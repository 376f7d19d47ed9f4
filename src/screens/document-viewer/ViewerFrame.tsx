import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing, useTheme } from '../../themes';

export interface FileContentProps {
  uri: string;
  label: string;
  onError: () => void;
}

interface ViewerFrameProps extends PropsWithChildren {
  toolbar: ReactNode;
  onViewportLayout?: ViewProps['onLayout'];
}

export function ViewerFrame({
  toolbar,
  onViewportLayout,
  children,
}: ViewerFrameProps) {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();

  return (
    <>
      <View
        onLayout={onViewportLayout}
        style={[
          styles.viewport,
          { backgroundColor: colors.input, borderColor: colors.border },
        ]}
      >
        {children}
      </View>
      <View style={[styles.toolbar, { marginBottom: bottom }]}>{toolbar}</View>
    </>
  );
}

const styles = StyleSheet.create({
  viewport: {
    flex: 1,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    overflow: 'hidden',
  },
  toolbar: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
  },
});
