import type { FormDriver } from './form-driver';

/** Starts on the institutions step of a draft without members. */
export async function addMembers(form: FormDriver, names: string[]) {
  for (const [index, name] of names.entries()) {
    await form
      .getButton(index === 0 ? 'Add people moving with you' : 'Add a person')
      .click();
    await form.getField(`Full name of person ${index + 1}`).fill(name);
  }
  await form.getButton('Done').click();
}

/** `label` is the link's text after "Add", such as "your account number for Harbour Bank". */
export async function enterReference(
  form: FormDriver,
  label: string,
  reference: string,
) {
  await form.getButton(`Add ${label}`).click();
  const field = form.page.getByRole('textbox', { name: label });
  await field.fill(reference);
  await field.blur();
}
