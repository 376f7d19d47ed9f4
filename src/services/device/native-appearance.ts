import { Appearance } from 'react-native';
import type { Services } from '../services';

export const nativeAppearance: Services['appearance'] = {
  setColorScheme: colorScheme =>
    Appearance.setColorScheme(
      colorScheme === 'system' ? 'unspecified' : colorScheme,
    ),
};
