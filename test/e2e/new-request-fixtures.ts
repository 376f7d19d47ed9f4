import { test as base } from '../harness';
import { FormDriver } from '../harness/form-driver';

interface FormFixtures {
  /** A new user on Home, with Harbour Bank as the only institution. */
  form: FormDriver;
  /** The same form, filled in and at the Review step. */
  formAtReview: FormDriver;
}

export const test = base.extend<FormFixtures>({
  async form({ api, openApp }, provide) {
    await api.createInstitution();
    await provide(new FormDriver(await openApp(await api.createUser())));
  },

  async formAtReview({ form, server }, provide) {
    await form.advanceToReview({ file: await server.createBill() });
    await provide(form);
  },
});
