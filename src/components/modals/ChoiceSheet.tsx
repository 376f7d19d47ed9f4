import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { RadioRow } from '../inputs/RadioRow';
import { BottomSheet } from './BottomSheet';

interface ChoiceSheetProps<Value> extends PropsWithChildren {
  visible: boolean;
  title: string;
  options: { value: Value; label: string; description?: string }[];
  value: Value;
  isLocked?: boolean;
  /** Also called for the option that is already selected. */
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** A sheet of exclusive options, with `children` below them. */
export function ChoiceSheet<Value extends string>({
  options,
  value,
  onSelect,
  children,
  ...sheetProps
}: ChoiceSheetProps<Value>) {
  return (
    <BottomSheet {...sheetProps}>
      <View role="radiogroup" aria-label={sheetProps.title}>
        {options.map(option => (
          <RadioRow
            key={option.value}
            label={option.label}
            description={option.description}
            selected={option.value === value}
            onPress={() => onSelect(option.value)}
          />
        ))}
      </View>
      {children}
    </BottomSheet>
  );
}
