import { CheckboxMark } from './CheckboxMark';
import { OptionRow, type OptionProps } from './OptionRow';

interface CheckboxProps extends OptionProps {
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function Checkbox({ checked, onChange, ...optionProps }: CheckboxProps) {
  return (
    <OptionRow
      {...optionProps}
      role="checkbox"
      checked={checked}
      mark={<CheckboxMark checked={checked} />}
      onPress={() => onChange(!checked)}
    />
  );
}
