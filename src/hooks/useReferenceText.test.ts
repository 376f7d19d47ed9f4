import { renderHookAsync } from '@testing-library/react-native';
import { buildInstitution, buildRequest } from '../../test/factories';
import { createFakeServices } from '../../test/fakes';
import { createProviders } from '../../test/render';
import { useReferenceText } from './useReferenceText';

const bank = buildInstitution({ resolvedReferenceLabel: 'Account number' });

async function renderReferenceText(languageCode = 'en') {
  const services = createFakeServices({
    locale: { languageCode, regionCode: 'GB' },
  });
  const { wrapper } = await createProviders({ services });
  return (await renderHookAsync(useReferenceText, { wrapper })).result.current;
}

test('prints a reference under its label at submission', async () => {
  const request = buildRequest({
    customerReferences: { [bank.id]: '00482211' },
    referenceLabels: { [bank.id]: 'Roll number' },
  });
  const { describeCustomers } = await renderReferenceText();
  expect(describeCustomers(request, bank)).toBe('Roll number: 00482211');
});

test('translates a usual label', async () => {
  const { getReferenceLabel } = await renderReferenceText('es');
  expect(getReferenceLabel(bank)).toBe('Número de cuenta');
});

test('labels an institution that an earlier release cached', async () => {
  const cached = {
    ...bank,
    referenceLabel: 'IBAN',
    resolvedReferenceLabel: undefined,
  };
  const { getReferenceLabel } = await renderReferenceText();
  expect(getReferenceLabel(cached)).toBe('IBAN');
});
