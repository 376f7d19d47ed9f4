import { expect } from '@playwright/test';
import type { AppDriver } from './app-driver';
import type { ServerDriver } from './server-driver';

/** Drives the sign-in and profile screens. */
export class AccountDriver {
  constructor(readonly app: AppDriver) {}

  get page() {
    return this.app.page;
  }

  get dialog() {
    return this.page.getByRole('dialog');
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(name: string) {
    return this.page.getByRole('textbox', { name });
  }

  async expectHeading(name: string | RegExp) {
    await expect(this.page.getByRole('heading', { name })).toBeVisible();
  }

  /** Goes from Welcome through the hosted page, with the code from the inbox. */
  async signIn(server: ServerDriver, email: string, action = 'Sign in') {
    await this.requestCode(email, action);
    await this.enterCode(await server.waitForSignInCode(email));
  }

  async requestCode(email: string, action = 'Sign in') {
    const { signInPage } = this.app;
    await this.getButton(action).click();
    await signInPage.getByLabel('Email address').fill(email);
    await signInPage.getByRole('button', { name: 'Send code' }).click();
  }

  async enterCode(code: string) {
    const { signInPage } = this.app;
    await signInPage.getByLabel('Code').fill(code);
    await signInPage.getByRole('button', { name: 'Continue' }).click();
  }

  async fillProfile(fullName: string, phone: string) {
    await this.getField('Full name').fill(fullName);
    await this.getField('Phone number').fill(phone);
  }

  async openProfileTab() {
    await this.page.getByRole('tab').last().click();
  }

  async openProfileRow(name: string | RegExp) {
    await this.openProfileTab();
    await this.getButton(name).click();
  }

  async requestDeletion() {
    await this.openProfileRow('Delete account');
    await this.getButton('Delete my account').click();
  }

  /** Leaves a draft with one typed line, and returns to the tabs. */
  async createDraft() {
    await this.getButton('New request').last().click();
    await this.getField('Address line 1').fill('12 Mill Lane');
    await this.getButton('Close').click();
  }
}
