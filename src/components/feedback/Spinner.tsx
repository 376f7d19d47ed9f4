import { ActivityIndicator, type ActivityIndicatorProps } from 'react-native';
import { useTheme } from '../../themes';

export function Spinner(props: ActivityIndicatorProps) {
  const { colors } = useTheme();
  return <ActivityIndicator color={colors.secondaryText} {...props} />;
}
