import { Dimensions } from 'react-native';

/**
 * Emulates the display that the page's query string describes: `notch` adds a
 * status bar and safe-area insets, and `fontScale` enlarges text. Chromium
 * applies `text-size-adjust` only under mobile emulation.
 */
export function emulateDisplay(parameters: URLSearchParams) {
  const root = document.documentElement;
  root.classList.toggle('notch', parameters.has('notch'));

  const fontScale = Number(parameters.get('fontScale') ?? 1);
  root.style.setProperty('--font-scale', `${fontScale * 100}%`);

  // react-native-web always reports 1, in a new object after each resize.
  const reportFontScale = () =>
    Object.assign(Dimensions.get('window'), { fontScale });
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);
}
