import { fireEventAsync, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { useForm } from 'react-hook-form';
import { renderWithProviders } from '../../../test/render';
import { FormTextField } from './FormTextField';

function AddressForm({ onCityRender }: { onCityRender: () => void }) {
  const { control } = useForm({ defaultValues: { street: '', city: '' } });

  return (
    <>
      <FormTextField control={control} name="street" label="Street" />
      <Profiler id="city" onRender={onCityRender}>
        <FormTextField control={control} name="city" label="City" />
      </Profiler>
    </>
  );
}

test('re-renders no other field on a keystroke', async () => {
  const onCityRender = jest.fn();
  await renderWithProviders(<AddressForm onCityRender={onCityRender} />);
  onCityRender.mockClear();

  await fireEventAsync.changeText(screen.getByLabelText('Street'), 'M');

  expect(screen.getByLabelText('Street')).toHaveDisplayValue('M');
  expect(onCityRender).not.toHaveBeenCalled();
});
