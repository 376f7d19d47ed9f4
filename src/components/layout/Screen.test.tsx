import { act, fireEventAsync, screen } from '@testing-library/react-native';
import {
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Platform,
  Text,
} from 'react-native';
import { renderWithProviders } from '../../../test/render';
import { Screen } from './Screen';

const WINDOW_HEIGHT = 844;
const BOTTOM_INSET = 34;
const KEYBOARD_HEIGHT = 336;

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', 'keyboardWillShow'],
  ['android', 'keyboardDidShow'],
] as const)(
  'lifts the footer to the top of the keyboard on %s',
  async (platform, eventName) => {
    jest.replaceProperty(Platform, 'OS', platform);
    await renderWithProviders(<Screen footer={<Text>Next</Text>} />);
    const container = screen
      .UNSAFE_getByType(KeyboardAvoidingView)
      .find(node => typeof node.type === 'string');
    await fireEventAsync(container, 'layout', {
      persist() {},
      nativeEvent: {
        layout: { x: 0, y: 0, width: 390, height: WINDOW_HEIGHT },
      },
    });

    await act(async () => {
      DeviceEventEmitter.emit(eventName, {
        endCoordinates: {
          screenY: WINDOW_HEIGHT - KEYBOARD_HEIGHT,
          height: KEYBOARD_HEIGHT,
        },
      });
    });

    expect(container).toHaveStyle({
      paddingBottom: KEYBOARD_HEIGHT - BOTTOM_INSET,
    });
  },
);
