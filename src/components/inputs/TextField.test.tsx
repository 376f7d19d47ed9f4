import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { renderWithProviders } from '../../../test/render';
import { TextField } from './TextField';

test('announces its error', async () => {
  await renderWithProviders(
    <TextField label="City" value="" error="Enter a city" />,
  );

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Enter a city',
  );
});

test('shows the error in place of the hint', async () => {
  await renderWithProviders(
    <TextField label="City" value="" hint="Or town" error="Enter a city" />,
  );

  expect(screen.getByText('Enter a city')).toBeOnTheScreen();
  expect(screen.queryByText('Or town')).not.toBeOnTheScreen();
});

test('counts the code points of the trimmed text, as the server does', async () => {
  await renderWithProviders(
    <TextField label="Note" value=" 𠮷野家 " characterLimit={10} />,
  );

  expect(screen.getByText('3 / 10')).toBeOnTheScreen();
});

test('keeps the keyboard open when Return moves to the next field', async () => {
  await renderWithProviders(
    <TextField label="City" value="" returnKeyType="next" />,
  );

  expect(screen.getByLabelText('City')).toHaveProp('submitBehavior', 'submit');
});
