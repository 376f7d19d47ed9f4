import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import Send from 'lucide-react-native/icons/send';
import { Keyboard } from 'react-native';
import { renderWithProviders } from '../../../test/render';
import { Checkbox } from '../inputs/Checkbox';
import { ConfirmDialog } from './ConfirmDialog';

const onClose = jest.fn();
const onSuccess = jest.fn();
const responseLostText = /can’t tell yet whether this went through/;
const closeEvents = [
  ["Android's back button", 'requestClose'],
  ["VoiceOver's escape gesture", 'accessibilityEscape'],
];
const neverSettle = () => new Promise<void>(() => {});
const loseResponse = async () => ({ error: { code: 'network' } });

beforeEach(() => jest.clearAllMocks());

const createDialog = (props = {}) => (
  <ConfirmDialog
    visible
    icon={Send}
    title="Send?"
    confirmLabel="Send"
    onClose={onClose}
    onSuccess={onSuccess}
    {...props}
  />
);

const pressButton = (name: string) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));

test.each(closeEvents)('closes on %s', async (_name, eventName) => {
  await renderWithProviders(createDialog());

  fireEvent(screen.getByRole('heading', { name: 'Send?' }), eventName);

  expect(onClose).toHaveBeenCalledTimes(1);
});

test.each(closeEvents)(
  'ignores %s while the call runs',
  async (_name, eventName) => {
    await renderWithProviders(createDialog({ onConfirm: neverSettle }));
    await pressButton('Send');

    fireEvent(screen.getByRole('heading', { name: 'Send?' }), eventName);

    expect(onClose).not.toHaveBeenCalled();
  },
);

test('disables its content while the call runs', async () => {
  const children = <Checkbox label="Attach" checked onChange={jest.fn()} />;
  await renderWithProviders(createDialog({ onConfirm: neverSettle, children }));

  await pressButton('Send');

  expect(screen.getByRole('checkbox')).toBeDisabled();
});

test('closes and reports a success', async () => {
  await renderWithProviders(createDialog({ onConfirm: async () => ({}) }));

  await pressButton('Send');

  expect(onClose).toHaveBeenCalledTimes(1);
  expect(onSuccess).toHaveBeenCalledTimes(1);
});

test('stays open and shows a server error', async () => {
  const onConfirm = async () => ({ error: { code: 'internal', status: 500 } });
  await renderWithProviders(createDialog({ onConfirm }));

  await pressButton('Send');

  expect(screen.getByText('Something went wrong, try again')).toBeVisible();
  expect(onClose).not.toHaveBeenCalled();
});

test('reopens without its old error after its owner has closed it', async () => {
  await renderWithProviders(createDialog({ onConfirm: loseResponse }));
  await pressButton('Send');

  await screen.rerenderAsync(createDialog({ visible: false }));
  await screen.rerenderAsync(createDialog());

  expect(screen.queryByText(responseLostText)).toBeNull();
});

test('claims neither success nor failure after a lost response', async () => {
  await renderWithProviders(createDialog({ onConfirm: loseResponse }));

  await pressButton('Send');

  expect(screen.getByText(responseLostText)).toBeVisible();
  expect(onSuccess).not.toHaveBeenCalled();
});

test.each([true, false])(
  'reports a success that is learned after a lost response, with visible %s',
  async visible => {
    await renderWithProviders(createDialog({ onConfirm: loseResponse }));
    await pressButton('Send');

    await screen.rerenderAsync(createDialog({ visible, isApplied: true }));

    expect(onSuccess).toHaveBeenCalledTimes(1);
  },
);

test('does not report a change that another device made as its success', async () => {
  await renderWithProviders(createDialog({ isApplied: true }));

  expect(onSuccess).not.toHaveBeenCalled();
});

test('dismisses the keyboard when it opens', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await renderWithProviders(createDialog());

  expect(dismissKeyboard).toHaveBeenCalled();
});

test('closes when another screen opens', async () => {
  const Stack = createNativeStackNavigator();
  const { navigation } = await renderWithProviders(
    <Stack.Navigator>
      <Stack.Screen name="EditProfile">{() => createDialog()}</Stack.Screen>
      <Stack.Screen name="DataUse">{() => null}</Stack.Screen>
    </Stack.Navigator>,
  );

  await act(async () => navigation.navigate('DataUse'));

  expect(onClose).toHaveBeenCalledTimes(1);
});
