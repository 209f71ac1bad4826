import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { ChoiceSheet, type Choice } from '@/shared/components/ChoiceSheet';
import { LinkRow } from '@/shared/components/LinkRow';

/** Below this window width, in units of the font scale, the value goes under the label. */
const MIN_INLINE_VALUE_WIDTH = 360;

type Props<Value> = {
  label: string;
  leading: ReactNode;
  choices: Choice<Value>[];
  selectedValue: Value;
  onSelect(value: Value): void;
  testID: string;
};

/** Shows the selected choice, and opens a sheet to change it. */
export function ChoiceRow<Value extends string | number | null>({
  choices,
  selectedValue,
  onSelect,
  ...rowProps
}: Props<Value>) {
  const [isSheetOpen, setSheetOpen] = useState(false);
  const { width, fontScale } = useWindowDimensions();
  const isValueInline = width / fontScale >= MIN_INLINE_VALUE_WIDTH;
  const selectedChoice = choices.find(({ value }) => value === selectedValue);
  return (
    <>
      <LinkRow
        {...rowProps}
        value={isValueInline ? selectedChoice?.label : undefined}
        caption={isValueInline ? undefined : selectedChoice?.label}
        valueMark={selectedChoice?.leading}
        onPress={() => setSheetOpen(true)}
      />
      {isSheetOpen && (
        <ChoiceSheet
          title={rowProps.label}
          choices={choices}
          selectedValue={selectedValue}
          onSelect={onSelect}
          onClose={() => setSheetOpen(false)}
        />
      )}
    </>
  );
}
