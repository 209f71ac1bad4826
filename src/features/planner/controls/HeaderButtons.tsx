import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/shared/components/IconButton';
import { usePalette } from '@/shared/theme/ThemeProvider';
import { MIN_TOUCH_SIZE, shadows, spacing } from '@/shared/theme/tokens';

import { usePlannerLayout } from '../plannerLayout';

export function HeaderButtons() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { paper } = usePalette();
  const { paperTop, isCompact } = usePlannerLayout();
  const position = isCompact
    ? { left: spacing.md, top: paperTop - MIN_TOUCH_SIZE - 5 }
    : { left: spacing.lg, top: paperTop - MIN_TOUCH_SIZE - 10 };
  const buttonStyle = { backgroundColor: paper, boxShadow: shadows.paper };

  return (
    <View style={[styles.row, position]}>
      <IconButton
        icon="settings"
        iconSize={20}
        label={t('planner.settings')}
        testID="settings-button"
        style={buttonStyle}
        onPress={() => navigation.navigate('Settings')}
      />
      <IconButton
        icon="search"
        iconSize={20}
        label={t('planner.search')}
        testID="search-button"
        style={buttonStyle}
        onPress={() => navigation.navigate('Search')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', flexDirection: 'row', gap: spacing.sm },
});
