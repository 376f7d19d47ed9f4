import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';
import { View } from 'react-native';
import { BottomSheet, FieldMessage, IconRow, RadioRow } from '../../components';

interface ChoiceRowProps<Value> {
  icon: LucideIcon;
  title: string;
  /** The current setting as the row shows it. */
  summary: string;
  note?: string;
  options: { value: Value; label: string; description?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A settings row that opens a sheet of exclusive options. */
export function ChoiceRow<Value extends string>({
  icon,
  title,
  summary,
  note,
  options,
  value,
  onChange,
}: ChoiceRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconRow
        icon={icon}
        label={title}
        value={summary}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        visible={isOpen}
        title={title}
        onClose={() => setIsOpen(false)}
      >
        <View role="radiogroup" aria-label={title}>
          {options.map(option => (
            <RadioRow
              key={option.value}
              label={option.label}
              description={option.description}
              selected={option.value === value}
              onPress={() => {
                setIsOpen(false);
                onChange(option.value);
              }}
            />
          ))}
        </View>
        {note ? <FieldMessage tone="neutral" message={note} /> : null}
      </BottomSheet>
    </>
  );
}
