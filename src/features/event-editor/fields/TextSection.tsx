import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/shared/components/Icon';
import { RowGroup } from '@/shared/components/RowGroup';
import { spacing } from '@/shared/theme/tokens';

import type { SectionProps } from '../SectionProps';
import { FieldError } from './FieldError';
import { FormInput } from './FormInput';

export function TextSection({ request, form, errors, onChange }: SectionProps) {
  const { t } = useTranslation();
  // A single-line input would drop the line breaks of a stored address.
  const hasMultilineLocation = request.mode === 'edit' && Boolean(request.details.event.location?.includes('\n'));
  return (
    <RowGroup>
      <View style={styles.row}>
        <View style={styles.icon}>
          <Icon name="map-pin" />
        </View>
        <FormInput
          testID="location-input"
          label={t('detail.location')}
          value={form.location}
          multiline={hasMultilineLocation}
          returnKeyType={hasMultilineLocation ? 'default' : 'done'}
          style={styles.input}
          onChangeText={(location) => onChange((current) => ({ ...current, location }))}
        />
      </View>
      <View>
        <View style={styles.row}>
          <View style={styles.icon}>
            <Icon name="align-left" />
          </View>
          <FormInput
            testID="notes-input"
            label={t('detail.notes')}
            value={form.notes}
            multiline
            textAlignVertical="top"
            style={[styles.input, styles.notes]}
            onChangeText={(notes) => onChange((current) => ({ ...current, notes }))}
          />
        </View>
        {errors.notes && <FieldError error={errors.notes} />}
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingLeft: spacing.lg },
  icon: { width: 24, height: 52, alignItems: 'center', justifyContent: 'center' },
  // Longer text scrolls inside the input, which then still fits above the keyboard of a small phone.
  input: { flex: 1, minWidth: 0, maxHeight: 200, paddingLeft: 0, paddingRight: spacing.lg },
  notes: { minHeight: 112 },
});
