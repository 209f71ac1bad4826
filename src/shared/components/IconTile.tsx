import Feather from '@expo/vector-icons/Feather';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { getTileColors, type TileHue } from '../theme/tileColors';
import { radius } from '../theme/tokens';
import type { IconName } from './Icon';

export const ICON_TILE_SIZE = 32;

type Props = { icon: IconName; hue?: TileHue; shape?: 'square' | 'round' };

/** Decorative: the text beside it carries the meaning. */
export function IconTile({ icon, hue = 'accent', shape = 'square' }: Props) {
  const { tint, onTint } = getTileColors(hue, useTheme());
  return (
    <View aria-hidden style={[styles.tile, styles[shape], { backgroundColor: tint }]}>
      <Feather name={icon} size={17} color={onTint} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: ICON_TILE_SIZE, height: ICON_TILE_SIZE, alignItems: 'center', justifyContent: 'center' },
  square: { borderRadius: radius.chip },
  round: { borderRadius: radius.pill },
});
