import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withSpring } from 'react-native-reanimated';

import { PLANNER_VIEWS } from '@/domain/preferences';
import { AppText } from '@/shared/components/AppText';
import { SpringPressable } from '@/shared/components/SpringPressable';
import { usePlanner } from '@/shared/state/AppContext';
import { useTheme } from '@/shared/theme/ThemeProvider';
import { MIN_TOUCH_SIZE, radius, springs } from '@/shared/theme/tokens';

import { usePlannerLayout } from '../plannerLayout';

const INDICATOR_INSET = 3;

export function ViewSwitcher() {
  const { t } = useTranslation();
  const { isNarrow } = usePlannerLayout();
  const selectedView = usePlanner((state) => state.view);
  const showView = usePlanner((state) => state.showView);
  const selectedIndex = PLANNER_VIEWS.indexOf(selectedView);
  const animatedIndex = useDerivedValue(() => withSpring(selectedIndex, springs.slide));
  const indicatorStyle = useAnimatedStyle(() => ({ transform: [{ translateX: `${animatedIndex.get() * 100}%` }] }));

  return (
    <Track>
      <Animated.View style={[styles.indicatorSlot, indicatorStyle]}>
        <Indicator />
      </Animated.View>
      {PLANNER_VIEWS.map((view) => (
        <SpringPressable
          key={view}
          role="tab"
          aria-selected={view === selectedView}
          testID={`view-${view}`}
          style={styles.segment}
          onPress={() => showView(view)}
        >
          <AppText
            variant="detail"
            weight="semibold"
            color={view === selectedView ? 'onAccent' : 'mutedText'}
            numberOfLines={1}
            maxFontSizeMultiplier={isNarrow ? 1.05 : 1.25}
          >
            {t(`planner.views.${view}`)}
          </AppText>
        </SpringPressable>
      ))}
    </Track>
  );
}

// The parts that use the accent are separate from the animated ones, which then do not re-render on a page turn.
function Track({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  return (
    <View role="tablist" style={[styles.track, { backgroundColor: colors.accentTint }]}>
      {children}
    </View>
  );
}

function Indicator() {
  const { colors } = useTheme();
  return <View style={[styles.indicator, { backgroundColor: colors.accent }]} />;
}

const styles = StyleSheet.create({
  track: { flex: 1, height: MIN_TOUCH_SIZE, flexDirection: 'row', borderRadius: radius.group - 1 },
  indicatorSlot: { position: 'absolute', top: 0, bottom: 0, left: 0, width: '25%', padding: INDICATOR_INSET },
  indicator: { flex: 1, borderRadius: radius.control },
  segment: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
