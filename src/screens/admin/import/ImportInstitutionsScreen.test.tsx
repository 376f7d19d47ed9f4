import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { setUpApiStub, type StubResponse } from '../../../../test/api-stub';
import { buildAdmin } from '../../../../test/factories';
import { createFakeServices } from '../../../../test/fakes';
import { renderWithProviders } from '../../../../test/render';
import type { RootStackParamList } from '../../../navigation/types';
import type { ImportChange, ImportResult, RowError } from '../../../types/api';
import { ImportInstitutionsScreen } from './ImportInstitutionsScreen';

const importRoute = 'POST /admin/institutions/import';
const api = setUpApiStub();
const Stack = createNativeStackNavigator<RootStackParamList>();

const cityWater: ImportChange = {
  row: 2,
  action: 'update',
  name: 'City Water',
  category: 'utility',
  email: 'moves@water.example',
};

function buildResult(overrides: Partial<ImportResult> = {}): ImportResult {
  return {
    createdCount: 0,
    updatedCount: overrides.changes?.length ?? 0,
    unchangedCount: 0,
    changes: [],
    deactivatedRows: [],
    ignoredColumns: [],
    ignoredSheets: [],
    ...overrides,
  };
}

async function chooseFile(response: StubResponse, sizeBytes = 2048) {
  api.setResponse(importRoute, response);
  const services = createFakeServices({ apiUrl: api.url });
  services.queuePickedFile({ name: 'institutions.xlsx', sizeBytes });
  await renderWithProviders(
    <Stack.Navigator>
      <Stack.Screen
        name="ImportInstitutions"
        component={ImportInstitutionsScreen}
      />
    </Stack.Navigator>,
    { services, user: buildAdmin() },
  );
  await userEvent.press(screen.getByRole('button', { name: 'Choose a file' }));
}

const expectText = async (text: string | RegExp) =>
  expect(await screen.findByText(text)).toBeOnTheScreen();

describe('preview', () => {
  test.each<[string, Partial<ImportResult>, string | RegExp]>([
    [
      'the category of an updated institution',
      { changes: [cityWater] },
      'Utility · moves@water.example',
    ],
    [
      'the earlier spelling',
      { changes: [{ ...cityWater, previousName: 'CITY WATER' }] },
      'Was spelled “CITY WATER”',
    ],
    [
      'the similar institution of a new one',
      {
        changes: [{ ...cityWater, action: 'create', similarName: 'かき銀行' }],
      },
      /^Similar to “かき銀行”/,
    ],
    [
      'an updated institution as deactivated',
      { changes: [cityWater], deactivatedRows: [cityWater] },
      /^Stays deactivated/,
    ],
    [
      'an unchanged institution as deactivated',
      { deactivatedRows: [cityWater] },
      /^Stays deactivated/,
    ],
    [
      'the ignored columns and sheets',
      { ignoredColumns: ['Phone', 'Active'], ignoredSheets: ['2026'] },
      /Ignored columns: Phone, Active\sIgnored sheet: 2026/,
    ],
  ])('names %s', async (_description, result, expectedText) => {
    await chooseFile({ body: buildResult(result) });
    await expectText(expectedText);
  });

  test('lists a row with a warning first', async () => {
    const closed = { ...cityWater, row: 3, name: 'Closed Water' };
    await chooseFile({
      body: buildResult({ changes: [cityWater], deactivatedRows: [closed] }),
    });
    const [firstName] = await screen.findAllByText(/^(City|Closed) Water$/);
    expect(firstName).toHaveTextContent('Closed Water');
  });
});

describe('import error', () => {
  const nameCell = { row: 7, column: 'name', value: 'Fenn' };

  test.each<[Partial<RowError>, RegExp]>([
    [{ code: 'duplicate', earlierRow: 3 }, /^Row 3 is the same institution/],
    [{ code: 'invalid', cause: 'formula_error' }, /formula/],
    [{ code: 'invalid', cause: 'question_marks' }, /Choose the Excel workbook/],
  ])('explains %j', async (rowError, expectedText) => {
    await chooseFile({
      status: 422,
      body: {
        code: 'import_rows_invalid',
        rowErrors: [{ ...nameCell, ...rowError }],
      },
    });
    await expectText(expectedText);
  });

  test('says that a column is named twice, and not that one is missing', async () => {
    await chooseFile({
      status: 422,
      body: {
        code: 'import_columns_missing',
        rowErrors: [{ ...nameCell, code: 'duplicate' }],
      },
    });
    await expectText('The heading row names the name column twice');
    expect(screen.queryByText(/needs columns/)).toBeNull();
  });

  test('is shown for a file over 2 MB without an upload', async () => {
    await chooseFile({}, 2 * 1024 * 1024 + 1);
    await expectText(/2 MB.*Split/);
    expect(api.listCalls(importRoute)).toEqual([]);
  });
});

describe('import', () => {
  const preview = {
    body: buildResult({
      changes: [{ ...cityWater, previousEmail: 'old@water.example' }],
    }),
  };
  const noChanges = { body: buildResult({ unchangedCount: 1 }) };

  async function startImport(responder: Parameters<typeof api.setResponse>[1]) {
    await chooseFile(preview);
    await expectText('City Water');
    api.setResponse(importRoute, responder);
    await userEvent.press(
      screen.getByRole('button', { name: 'Import 1 change' }),
    );
  }

  test('cannot be left while it runs', async () => {
    await startImport(() => new Promise(() => {}));
    await waitFor(() => expect(api.listCalls(importRoute)).toHaveLength(2));
    expect(screen.getByRole('button', { name: 'Back' })).toBeDisabled();
    expect(
      screen.getByRole('button', { name: 'Choose another file' }),
    ).toBeDisabled();
  });

  test('is complete if its response is lost after the server applied it', async () => {
    await startImport(({ query }) =>
      query.dryRun === 'true' ? noChanges : { isLost: true },
    );
    await expectText('Import complete');
    await expectText(/was old@water.example/);
  });

  test('is not complete if it never reached the server', async () => {
    await startImport(({ query }) =>
      query.dryRun === 'true' ? preview : { isLost: true },
    );
    await waitFor(() => expect(api.listCalls(importRoute)).toHaveLength(3));
    await expectText(/can’t tell yet/);
    expect(screen.queryByText('Import complete')).toBeNull();
  });

  test('reports the first attempt’s changes if a retry finds them applied', async () => {
    await startImport({ isLost: true });
    await waitFor(() => expect(api.listCalls(importRoute)).toHaveLength(3));
    api.setResponse(importRoute, noChanges);
    await userEvent.press(
      screen.getByRole('button', { name: 'Import 1 change' }),
    );
    await expectText('Import complete');
    await expectText(/was old@water.example/);
  });
});
