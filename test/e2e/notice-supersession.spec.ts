import { expect, test } from '../harness';
import { getVisibleText } from '../harness/requests';
import {
  createFailedEmail,
  getButton,
  submitRequestAs,
} from '../harness/review';

test('later approval removes Resend from the failed notice that the admin has open', async ({
  api,
  server,
  openApp,
}) => {
  const { institution } = await createFailedEmail(api, server);
  const { page } = await openApp(await api.createAdmin());
  await getButton(page, '1 email failed to send').click();
  await getButton(page, /^Open request/).click();
  await expect(getButton(page, /^Harbour Bank, Failed/)).toBeVisible();

  await api.approveRequest(
    await submitRequestAs(api, 'Maya Okafor', { institutions: [institution] }),
  );

  await expect(getButton(page, /^Harbour Bank, Replaced/)).toBeVisible();
  await expect(getButton(page, 'Resend: Harbour Bank')).toBeHidden();
  await getButton(page, 'Back').click();
  await expect(getVisibleText(page, 'No failed emails')).toBeVisible();
});
