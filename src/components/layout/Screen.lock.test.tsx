import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../test/render';
import { StackHeader } from '../headers/StackHeader';
import { TextField } from '../inputs/TextField';
import { DiscardGuard } from '../modals/DiscardGuard';
import { Screen } from './Screen';

const Stack = createNativeStackNavigator();

function LockedScreen() {
  return (
    <Screen isLocked header={<StackHeader title="Edit" onBack={jest.fn()} />}>
      <TextField label="Name" value="Maya" />
      <DiscardGuard
        hasUnsavedText
        isUnconfirmed={false}
        message="Your name will stay as it was."
      />
    </Screen>
  );
}

async function openLockedScreen() {
  const { navigation } = await renderWithProviders(
    <Stack.Navigator>
      <Stack.Screen name="DataUse">{() => null}</Stack.Screen>
      <Stack.Screen name="EditProfile" component={LockedScreen} />
    </Stack.Navigator>,
  );
  await act(async () => navigation.navigate('EditProfile'));
  return navigation;
}

test('disables the header and the fields of a locked screen', async () => {
  await openLockedScreen();

  expect(screen.getByRole('button', { name: 'Back' })).toBeDisabled();
  expect(screen.getByDisplayValue('Maya')).toHaveProp('readOnly', true);
});

test('ignores hardware Back on a locked screen, without offering to discard', async () => {
  const navigation = await openLockedScreen();

  await act(async () => navigation.goBack());

  expect(navigation.getCurrentRoute()?.name).toBe('EditProfile');
  expect(screen.queryByText('Discard your changes?')).toBeNull();
});
