import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { radius } from '../theme/tokens';
import { Icon } from './Icon';

type Props = { shape: 'checkbox' | 'radio'; isChecked: boolean };

/** Decorative: the row that contains it carries the role and the checked state. */
export function SelectionMark({ shape, isChecked }: Props) {
  const { colors } = useTheme();
  const colorStyle = isChecked
    ? { borderColor: colors.accent, backgroundColor: colors.accent }
    : { borderColor: colors.mutedText };
  return (
    <View style={[styles.mark, styles[shape], colorStyle]}>
      {isChecked && <Icon name="check" size={16} color="onAccent" />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { width: 24, height: 24, alignItems: 'center', justifyContent: 'center', borderWidth: 1.5 },
  checkbox: { borderRadius: radius.chip },
  radio: { borderRadius: radius.pill },
});
