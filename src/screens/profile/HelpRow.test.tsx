import { fireEventAsync, screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { Linking } from 'react-native';
import { version } from '../../../app.json';
import { setUpApiStub } from '../../../test/api-stub';
import { buildOperator } from '../../../test/factories';
import { createFakeServices } from '../../../test/fakes';
import { renderWithProviders } from '../../../test/render';
import { HelpRow } from './HelpRow';

const api = setUpApiStub();

async function openHelp() {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await renderWithProviders(<HelpRow />, {
    services: createFakeServices({ apiUrl: api.url }),
  });
  await fireEventAsync.press(screen.getByRole('button', { name: 'Help' }));
  return openUrl;
}

test('shows the operator and the version', async () => {
  api.setResponse('GET /operator', { body: buildOperator() });
  await openHelp();

  expect(await screen.findByText(/run by Alder Council/)).toBeOnTheScreen();
  expect(screen.getByText(`Readdress version ${version}`)).toBeOnTheScreen();
});

test('opens an email to support', async () => {
  api.setResponse('GET /operator', { body: buildOperator() });
  const openUrl = await openHelp();

  await fireEventAsync.press(await screen.findByText('Email support'));

  expect(openUrl).toHaveBeenLastCalledWith('mailto:help@alder.example');
});

test('shows a toast when no app opens the link', async () => {
  api.setResponse('GET /operator', { body: buildOperator() });
  (await openHelp()).mockRejectedValue(new Error('No handler'));

  await fireEventAsync.press(await screen.findByText('Email support'));

  expect(await screen.findByText(/No app on this phone/)).toBeOnTheScreen();
});

test("links to the server's privacy page without the operator", async () => {
  const openUrl = await openHelp();
  await screen.findByText(/couldn’t load the contact details/);

  await fireEventAsync.press(screen.getByText('Privacy policy'));

  expect(openUrl).toHaveBeenLastCalledWith(`${api.url}/privacy`);
});

test('loads the operator on retry', async () => {
  await openHelp();
  const retryButton = await screen.findByText('Try again');
  api.setResponse('GET /operator', { body: buildOperator() });

  await fireEventAsync.press(retryButton);

  expect(await screen.findByText('help@alder.example')).toBeOnTheScreen();
});

test.each([
  ['android/app/build.gradle', /versionName "(.+)"/g],
  ['ios/Readdress.xcodeproj/project.pbxproj', /MARKETING_VERSION = (.+);/g],
])('app.json has the version of %s', (path, pattern) => {
  const matches = [...readFileSync(path, 'utf8').matchAll(pattern)];

  expect(new Set(matches.map(match => match[1]))).toEqual(new Set([version]));
});
