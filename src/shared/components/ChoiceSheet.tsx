import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import { Row } from './Row';
import { SelectionMark } from './SelectionMark';
import { Sheet } from './Sheet';

export type Choice<Value> = { value: Value; label: string; caption?: string; leading?: ReactNode };

type Props<Value> = {
  title: string;
  choices: Choice<Value>[];
  selectedValue: Value;
  onSelect(value: Value): void;
  onClose(): void;
};

/** Picks one value. A tap selects it and closes the sheet. */
export function ChoiceSheet<Value extends string | number | null>({
  title,
  choices,
  selectedValue,
  onSelect,
  onClose,
}: Props<Value>) {
  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup" style={styles.choices}>
        {choices.map(({ value, ...rowProps }) => (
          <Row
            key={String(value)}
            {...rowProps}
            role="radio"
            aria-checked={value === selectedValue}
            trailing={<SelectionMark shape="radio" isChecked={value === selectedValue} />}
            onPress={() => {
              onClose();
              onSelect(value);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  choices: { paddingHorizontal: spacing.xs },
});
