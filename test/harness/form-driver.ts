import { expect } from '@playwright/test';
import { addDays } from 'date-fns/addDays';
import type { Address } from '../../src/types/api';
import { toCalendarDate } from '../../src/utils/calendar-date';
import { currentAddress, newAddress } from '../factories';
import type { AppDriver } from './app-driver';
import type { TestFile } from './server-driver';

export function getDateInDays(dayCount: number): string {
  return toCalendarDate(addDays(new Date(), dayCount));
}

interface FormContent {
  file: TestFile;
  /** Names. The default is Harbour Bank. */
  institutions?: string[];
  effectiveDate?: string;
}

/** Drives the New request form in English. Each `advanceTo` method starts from Home. */
export class FormDriver {
  constructor(readonly app: AppDriver) {}

  get page() {
    return this.app.page;
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(name: string) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  getCheckbox(name: string) {
    return this.page.getByRole('checkbox', { name, exact: true });
  }

  /** Ignores the steps beneath the current one. */
  getText(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true });
  }

  async expectStep(stepNumber: number) {
    await expect(this.getText(`Step ${stepNumber} of 5`).last()).toBeVisible();
  }

  async openForm() {
    await this.getButton('New request').last().click();
  }

  async pressNext() {
    await this.getButton(/^Next( · |$)/).click();
  }

  /** `fieldLabel` opens the list, in which `name` is searched for and chosen. */
  async chooseOption(fieldLabel: string, name: string) {
    await this.getButton(new RegExp(`^${fieldLabel},`)).click();
    await this.page.getByRole('searchbox').fill(name);
    await this.page.getByRole('radio', { name, exact: true }).click();
  }

  /** Uses the labels of a British address. */
  async fillAddress({ line1, line2, city, postalCode }: Address) {
    await expect(this.getField('Postcode')).toBeVisible();
    await this.getField('Address line 1').fill(line1);
    await this.getField('Address line 2').fill(line2 ?? '');
    await this.getField('Town or city').fill(city);
    await this.getField('Postcode').fill(postalCode);
  }

  async chooseDate(date = getDateInDays(22)) {
    await this.getButton(/^Use this address from/).click();
    await this.app.chooseDate(date);
    await this.getButton(/^Use \d/).click();
  }

  async addFile(file: TestFile, source = 'Files') {
    await this.getButton(source).click();
    await this.app.chooseFile(file);
  }

  async advanceToNewAddress() {
    await this.openForm();
    await this.fillAddress(currentAddress);
    await this.pressNext();
    await this.expectStep(2);
  }

  async advanceToInstitutions({ effectiveDate }: Partial<FormContent> = {}) {
    await this.advanceToNewAddress();
    await this.fillAddress(newAddress);
    await this.chooseDate(effectiveDate);
    await this.pressNext();
    await this.expectStep(3);
  }

  async advanceToDocuments(content: Partial<FormContent> = {}) {
    await this.advanceToInstitutions(content);
    await this.completeInstitutions(content.institutions);
  }

  async advanceToReview(content: FormContent) {
    await this.advanceToDocuments(content);
    await this.completeDocuments(content.file);
  }

  async completeInstitutions(names = ['Harbour Bank']) {
    for (const name of names) {
      await this.getCheckbox(name).click();
    }
    await this.pressNext();
    await this.expectStep(4);
  }

  async completeDocuments(file: TestFile) {
    await this.addFile(file);
    await expect(this.getButton(`View ${file.name}`)).toBeVisible();
    await this.pressNext();
    await this.expectStep(5);
  }

  async pressSubmit() {
    await this.getButton(/^(Submit|Resubmit) (request|correction)$/).click();
  }

  /** Submits, waits until the request's detail opens, and returns the request's id. */
  async submitRequest(): Promise<{ id: string }> {
    const response = this.page.waitForResponse(
      candidate =>
        candidate.ok() &&
        candidate.request().method() === 'POST' &&
        /\/(requests|resubmit)$/.test(candidate.url()),
    );
    await this.pressSubmit();
    const { id } = await (await response).json();
    await expect(this.getButton('Withdraw request')).toBeVisible();
    return { id };
  }
}
