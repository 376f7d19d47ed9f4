import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderWithProviders } from '../../../test/render';
import { DebouncedSearchField } from './SearchField';

const onQueryChange = jest.fn();

beforeEach(async () => {
  onQueryChange.mockClear();
  await renderWithProviders(
    <DebouncedSearchField label="Search" onQueryChange={onQueryChange} />,
  );
  fireEvent.changeText(screen.getByLabelText('Search'), 'May');
  fireEvent.changeText(screen.getByLabelText('Search'), ' Maya ');
  await waitFor(() => expect(onQueryChange).toHaveBeenLastCalledWith('Maya'));
});

test('reports no query between consecutive keystrokes', () => {
  expect(onQueryChange).not.toHaveBeenCalledWith('May');
});

test('reports an undefined query once the field is cleared', async () => {
  fireEvent.press(screen.getByRole('button', { name: 'Clear search' }));
  expect(screen.getByLabelText('Search')).toHaveDisplayValue('');
  await waitFor(() =>
    expect(onQueryChange).toHaveBeenLastCalledWith(undefined),
  );
});
