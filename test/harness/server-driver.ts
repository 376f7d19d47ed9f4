import { expect } from '@playwright/test';
import {
  requestJson,
  type Failures,
  type InboxMessage,
} from '../../dev/dev-api';

export interface TestFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

interface BillOptions {
  /** The extension selects the format: .pdf, .png or .jpg. */
  name?: string;
  /** The default is Maya Okafor at 48 Alder Grove. */
  customerName?: string;
  addressLines?: string[];
  /** Enlarges a PDF by about this many bytes. */
  paddingBytes?: number;
}

/** Controls the development server: its inbox, failures, clock and sample files. */
export class ServerDriver {
  private clockOffsetSeconds = 0;

  constructor(readonly url: string) {}

  getTime() {
    return new Date(Date.now() + this.clockOffsetSeconds * 1000);
  }

  /** Deletes all data and mail, and restores the failures and the clock. */
  async reset() {
    await requestJson('POST', `${this.url}/dev/reset`);
  }

  /** Loads the data of `npm run dev`. Call it before creating anything else. */
  async seedDatabase() {
    await requestJson('POST', `${this.url}/dev/seed`);
  }

  /** Runs the digest sweep once. */
  async queueAdminDigests() {
    await requestJson('POST', `${this.url}/dev/digests`);
  }

  /** Runs the reminder sweep once. */
  async queueReminders() {
    await requestJson('POST', `${this.url}/dev/reminders`);
  }

  /** Runs retention once with a period of 0 days, which erases the documents of every settled move. */
  async eraseExpiredDocuments() {
    await requestJson('POST', `${this.url}/dev/retention`);
  }

  /** Replaces the failures; an omitted one is switched off. */
  async setFailures(failures: Partial<Failures>) {
    await requestJson('PUT', `${this.url}/dev/failures`, failures);
  }

  /** Runs `action` with the server's clock set back by `ageHours`. */
  async runInPast<Result>(ageHours: number, action: () => Promise<Result>) {
    await this.setClockOffset(-Math.round(ageHours * 3600));
    try {
      return await action();
    } finally {
      await this.setClockOffset(0);
    }
  }

  /** Returns the emails to `recipient`, newest first. */
  async listEmails(recipient: string): Promise<InboxMessage[]> {
    const url = `${this.url}/dev/messages`;
    const messages = await requestJson<InboxMessage[]>('GET', url);
    return messages.filter(message => message.to === recipient);
  }

  /** Waits until `recipient` has `minimumCount` emails, and returns the newest. */
  async waitForEmail(recipient: string, minimumCount = 1) {
    await expect
      .poll(async () => (await this.listEmails(recipient)).length)
      .toBeGreaterThanOrEqual(minimumCount);
    return (await this.listEmails(recipient))[0];
  }

  async waitForSignInCode(recipient: string, minimumCount = 1) {
    const { text } = await this.waitForEmail(recipient, minimumCount);
    return findMatch(text, /\b\d{6}\b/);
  }

  async waitForNoticeUrl(recipient: string) {
    const { text } = await this.waitForEmail(recipient);
    return findMatch(text, /http\S+\/notices\/\S+/);
  }

  /** Ingests a bounce of the newest email to `recipient`. */
  async bounceEmail(recipient: string) {
    const { id } = await this.waitForEmail(recipient);
    await requestJson('POST', `${this.url}/dev/messages/${id}/bounce`);
  }

  async createBill({
    name = 'water-bill.pdf',
    customerName = '',
    addressLines = [],
    paddingBytes = 0,
  }: BillOptions = {}): Promise<TestFile> {
    const query = new URLSearchParams([
      ['customerName', customerName],
      ['paddingBytes', String(paddingBytes)],
      ...addressLines.map(line => ['addressLine', line]),
    ]);
    const response = await fetch(`${this.url}/dev/samples/${name}?${query}`);
    expect(response.status, `status of the sample ${name}`).toBe(200);
    return {
      name,
      mimeType: response.headers.get('Content-Type')!,
      buffer: Buffer.from(await response.arrayBuffer()),
    };
  }

  private async setClockOffset(offsetSeconds: number) {
    await requestJson('PUT', `${this.url}/dev/clock`, { offsetSeconds });
    this.clockOffsetSeconds = offsetSeconds;
  }
}

function findMatch(text: string, pattern: RegExp): string {
  const match = text.match(pattern);
  if (match === null) {
    throw new Error(`No match for ${pattern} in the email:\n${text}`);
  }
  return match[0];
}
