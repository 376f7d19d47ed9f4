import type { Page } from '@playwright/test';

const flowParameters = { state: 'state', code_challenge: 'a'.repeat(43) };

/** Drives the server's sign-in page on its own, outside the app. */
export class HostedSignInDriver {
  constructor(
    readonly page: Page,
    private readonly serverUrl: string,
  ) {}

  async openSignInPage(parameters: Record<string, string> = {}) {
    const query = new URLSearchParams({ ...flowParameters, ...parameters });
    await this.page.goto(`${this.serverUrl}/sign-in?${query}`);
  }

  /** Fills the step's only field, submits it and waits for the next page. */
  async submitField(value: string) {
    await this.page.getByRole('textbox').fill(value);
    await this.loadNextPage(() => this.page.keyboard.press('Enter'));
  }

  /** Submits a code that differs from `sentCode`. */
  async submitWrongCode(sentCode: string) {
    await this.submitField(sentCode === '000000' ? '111111' : '000000');
  }

  async requestNewCode() {
    const button = this.page.getByRole('button', { name: 'Send a new code' });
    await this.loadNextPage(() => button.click());
  }

  private async loadNextPage(action: () => Promise<void>) {
    await Promise.all([this.page.waitForEvent('load'), action()]);
  }
}
