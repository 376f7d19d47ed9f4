import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createRef } from 'react';
import { renderWithProviders } from '../../../test/render';
import {
  DebouncedSearchField,
  type DebouncedSearchFieldRef,
} from './DebouncedSearchField';

const onQueryChange = jest.fn();
const fieldRef = createRef<DebouncedSearchFieldRef>();

beforeEach(async () => {
  onQueryChange.mockClear();
  await renderWithProviders(
    <DebouncedSearchField
      ref={fieldRef}
      label="Search"
      onQueryChange={onQueryChange}
    />,
  );
  fireEvent.changeText(screen.getByLabelText('Search'), 'May');
  fireEvent.changeText(screen.getByLabelText('Search'), ' Maya ');
  await waitFor(() => expect(onQueryChange).toHaveBeenLastCalledWith('Maya'));
});

it('reports no query between consecutive keystrokes', () => {
  expect(onQueryChange).not.toHaveBeenCalledWith('May');
});

it('reports an undefined query after clearText', async () => {
  act(() => fieldRef.current!.clearText());
  expect(screen.getByLabelText('Search')).toHaveDisplayValue('');
  await waitFor(() =>
    expect(onQueryChange).toHaveBeenLastCalledWith(undefined),
  );
});
