import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { usePalette } from '@/shared/theme/ThemeProvider';

// Android backs an SVG with a bitmap of its full size, about 20 MB for a day's grid. Parallel lines look the same
// when a thin strip of them is stretched along their direction.
const STRIP_THICKNESS = 8;

type Props = { width: number; height: number; columnCount: number; rowCount: number };

/** Draws a line at the top of each row and between the columns. */
export function GridLines({ width, height, columnCount, rowCount }: Props) {
  const { line } = usePalette();
  const rowPath = Array.from(
    { length: rowCount },
    (_, row) => `M0 ${Math.round((row * height) / rowCount) + 0.5}h${STRIP_THICKNESS}`,
  ).join('');
  const columnPath = Array.from(
    { length: columnCount - 1 },
    (_, index) => `M${Math.round(((index + 1) * width) / columnCount) - 0.5} 0v${STRIP_THICKNESS}`,
  ).join('');

  return (
    <>
      <View aria-hidden style={[styles.strip, { transform: [{ scaleX: width / STRIP_THICKNESS }] }]}>
        <Svg width={STRIP_THICKNESS} height={height}>
          <Path d={rowPath} stroke={line} />
        </Svg>
      </View>
      {columnCount > 1 && (
        <View aria-hidden style={[styles.strip, { transform: [{ scaleY: height / STRIP_THICKNESS }] }]}>
          <Svg width={width} height={STRIP_THICKNESS}>
            <Path d={columnPath} stroke={line} />
          </Svg>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { position: 'absolute', left: 0, top: 0, transformOrigin: 'left top', pointerEvents: 'none' },
});
