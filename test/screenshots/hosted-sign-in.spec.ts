import { captureScene, expect, test as base } from '../harness';
import { HostedSignInDriver } from '../harness/hosted-sign-in';

const email = 'maya.okafor@example.com';
const desktopViewport = { width: 1100, height: 760 };

const test = base.extend<{ signIn: HostedSignInDriver }>({
  signIn: async ({ openPage, server }, provide) =>
    provide(new HostedSignInDriver(await openPage(), server.url)),
});

async function captureStep(
  { page }: HostedSignInDriver,
  name: string,
  visibleText: string,
) {
  await expect(page.getByRole('main')).toContainText(visibleText);
  await captureScene(page, `hosted-sign-in-${name}`, { fullPage: true });
}

test('email step', async ({ signIn }) => {
  await signIn.openSignInPage({ mode: 'create-account' });
  await captureStep(signIn, 'create-account', 'Create your account');
  await signIn.openSignInPage({ mode: 'sign-in' });
  await signIn.submitField('maya.okafor@example');
  await captureStep(signIn, 'invalid-email', 'Enter an email address');
  await signIn.openSignInPage({ code_challenge: '' });
  await captureStep(signIn, 'invalid-link', 'Sign in from the app');
});

test('failed send', async ({ page, server }) => {
  // This page is not checked for console errors: the browser logs the expected 503.
  const signIn = new HostedSignInDriver(page, server.url);
  await server.setFailures({ smtp: true });
  await signIn.openSignInPage();
  await signIn.submitField(email);
  await captureStep(signIn, 'send-failed', 'couldn’t send');
});

test('code step', async ({ signIn, server }) => {
  await signIn.openSignInPage();
  await signIn.submitField(email);
  await signIn.page.getByRole('textbox').fill('4829');
  await captureStep(signIn, 'code', 'Check your email');
  await signIn.requestNewCode();
  await captureStep(signIn, 'throttled', 'You can ask for a new code');
  await signIn.submitField(await server.waitForSignInCode(email));
  await captureStep(signIn, 'complete', 'Email confirmed');
});

test('wrong codes', async ({ signIn, server }) => {
  await signIn.openSignInPage();
  await signIn.submitField(email);
  const code = await server.waitForSignInCode(email);
  for (let entryCount = 0; entryCount < 4; entryCount++) {
    await signIn.submitWrongCode(code);
  }
  await captureStep(signIn, 'wrong-code', '1 try left');
  await signIn.submitWrongCode(code);
  await captureStep(signIn, 'locked', 'Too many wrong codes');
});

test('expired and resent code', async ({ signIn, server }) => {
  await signIn.openSignInPage();
  await server.runInPast(0.25, () => signIn.submitField(email));
  await signIn.submitField(await server.waitForSignInCode(email));
  await captureStep(signIn, 'expired', 'has expired');
  await signIn.requestNewCode();
  await captureStep(signIn, 'resent', 'We sent a new code');
});

test('Spanish, with a long address on a small phone', async ({ signIn }) => {
  await signIn.page.setViewportSize({ width: 320, height: 568 });
  await signIn.openSignInPage({ locale: 'es' });
  await captureStep(signIn, 'small-spanish', 'Correo electrónico');
  await signIn.submitField(
    'maria.de.los.angeles.fernandez.villalobos@correo.example.com',
  );
  await signIn.submitField('12');
  await captureStep(signIn, 'small-spanish-code', 'Escribe los 6 dígitos');
});

test('desktop', async ({ signIn }) => {
  await signIn.page.setViewportSize(desktopViewport);
  await signIn.openSignInPage();
  await captureStep(signIn, 'desktop', 'Welcome back');
});

test('code email', async ({ signIn, server, openPage }) => {
  await signIn.openSignInPage();
  await signIn.submitField(email);
  const page = await openPage();
  await page.setContent((await server.waitForEmail(email)).html);
  await captureScene(page, 'email-sign-in-code');
  await page.setViewportSize(desktopViewport);
  await captureScene(page, 'email-sign-in-code-desktop');
});
