import { useState, type ReactNode } from 'react';

import { ChoiceSheet, type Choice } from '@/shared/components/ChoiceSheet';
import { LinkRow } from '@/shared/components/LinkRow';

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
  const selectedChoice = choices.find(({ value }) => value === selectedValue);
  return (
    <>
      <LinkRow
        {...rowProps}
        value={selectedChoice?.label}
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
