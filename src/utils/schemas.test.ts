import { addressFormats } from '../../test/address-formats';
import addressCases from '../../testdata/addresses.json';
import emailCases from '../../testdata/emails.json';
import nameCases from '../../testdata/names.json';
import phoneCases from '../../testdata/phones.json';
import {
  adminNoteSchema,
  createAddressSchema,
  emailSchema,
  findFieldError,
  nameSchema,
  phoneSchema,
  profileSchema,
} from './schemas';

describe('createAddressSchema', () => {
  const schema = createAddressSchema(
    addressFormats.map(format => format.country),
  );

  test.each(addressCases)('agrees with the server: $note', testCase => {
    const { address, field } = testCase;
    const result = schema.safeParse({ ...address, line2: address.line2 ?? '' });
    expect(result.error?.issues.map(issue => issue.path.join())).toEqual(
      field && [field],
    );
  });
});

describe('phoneSchema', () => {
  test.each(phoneCases)('agrees with the server: $note', testCase => {
    expect(phoneSchema.safeParse(testCase.input).data ?? null).toBe(
      testCase.expected,
    );
  });
});

describe('emailSchema', () => {
  test.each(emailCases)('agrees with the server: $note', testCase => {
    expect(emailSchema.safeParse(testCase.input).data ?? null).toBe(
      testCase.expected,
    );
  });
});

describe('nameSchema', () => {
  test.each(nameCases)('agrees with the server: $note', testCase => {
    expect(nameSchema.safeParse(testCase.input).data ?? null).toBe(
      testCase.expected,
    );
  });
});

describe('profileSchema', () => {
  test('outputs normalized values', () => {
    expect(
      profileSchema.parse({ fullName: ' Ana\nRuiz ', phone: '555 01 99' }),
    ).toEqual({ fullName: 'Ana Ruiz', phone: '5550199' });
  });

  test('reports each rejected field', () => {
    const result = profileSchema.safeParse({ fullName: '', phone: '12' });
    expect(result.error?.issues).toMatchObject([
      { path: ['fullName'], message: 'required' },
      { path: ['phone'], message: 'invalid' },
    ]);
  });
});

describe('adminNoteSchema', () => {
  test.each([
    ['white space', ' \n ', 'required'],
    ['9 characters and padding', ' 123456789 ', 'too_short'],
    ['10 characters', '1234567890', undefined],
    ['1000 code points', '🏠'.repeat(1000), undefined],
    ['1001 characters', 'a'.repeat(1001), 'too_long'],
    ['a control character', 'Page cut\u0000off', 'invalid_characters'],
  ])('checks a note of %s', (_description, note, expected) => {
    expect(findFieldError(adminNoteSchema, note)).toBe(expected);
  });
});
