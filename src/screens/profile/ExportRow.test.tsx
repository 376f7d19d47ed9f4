import { fireEventAsync, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../test/fakes';
import { renderWithProviders } from '../../../test/render';
import { createResponseError } from '../../services/api/api-error';
import { ExportRow } from './ExportRow';

test.each([
  [429, 'Too many attempts. Wait a few minutes and try again.'],
  [503, 'We couldn’t download your data. Try again.'],
])('maps status %i to "%s"', async (httpStatus, text) => {
  const services = createFakeServices();
  jest
    .spyOn(services.files, 'downloadFile')
    .mockResolvedValue({ error: createResponseError(httpStatus) });
  await renderWithProviders(<ExportRow />, { services });

  await fireEventAsync.press(screen.getByText('Download my data'));

  expect(await screen.findByText(text)).toBeOnTheScreen();
});
