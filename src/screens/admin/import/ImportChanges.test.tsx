import { act, screen } from '@testing-library/react-native';
import { buildAdmin } from '../../../../test/factories';
import { renderWithProviders } from '../../../../test/render';
import type { ImportResult } from '../../../types/api';
import { ImportChanges } from './ImportChanges';

test('names the category of an updated institution', async () => {
  const result: ImportResult = {
    createdCount: 0,
    updatedCount: 1,
    unchangedCount: 0,
    changes: [
      {
        row: 2,
        action: 'update',
        name: 'City Water',
        category: 'utility',
        email: 'moves@water.example',
      },
    ],
  };
  await renderWithProviders(
    <ImportChanges result={result} isApplied={false} />,
    { user: buildAdmin() },
  );
  // FlashList finishes loading in an animation frame.
  await act(() => new Promise(requestAnimationFrame));
  expect(
    await screen.findByText('Utility · moves@water.example'),
  ).toBeOnTheScreen();
});
