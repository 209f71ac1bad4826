import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { fillFromEvent } from '@/domain/editing/eventForm';
import { AppText } from '@/shared/components/AppText';
import { Illustration } from '@/shared/components/Illustration';
import { RowGroup } from '@/shared/components/RowGroup';
import { spacing } from '@/shared/theme/tokens';

import type { SectionProps } from '../SectionProps';
import { FieldError } from './FieldError';
import { FormInput } from './FormInput';
import { SuggestionChips } from './SuggestionChips';

export function TitleSection({ request, form, errors, onChange }: SectionProps) {
  const { t } = useTranslation();
  const isNew = request.mode === 'create';
  return (
    <View>
      <View style={styles.top}>
        {!isNew && request.details.isRecurring && (
          <AppText variant="detail" weight="semibold" color="accent" style={styles.scope}>
            {t(`detail.scopes.${request.scope}`)}
          </AppText>
        )}
        <Illustration name="editor" width={108} />
      </View>
      <RowGroup>
        <View>
          <FormInput
            testID="title-input"
            label={t('editor.title')}
            variant="title"
            value={form.title}
            autoFocus={isNew}
            returnKeyType="done"
            style={styles.input}
            onChangeText={(title) => onChange((current) => ({ ...current, title }))}
          />
          {errors.title && <FieldError error={errors.title} />}
          {isNew && (
            <SuggestionChips
              query={form.title}
              onSelect={(event) => {
                Keyboard.dismiss();
                onChange((current) => fillFromEvent(current, event));
              }}
            />
          )}
        </View>
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'flex-end', paddingRight: spacing.lg },
  scope: { flex: 1, paddingLeft: spacing.xs, paddingBottom: spacing.sm },
  input: { minHeight: 60, paddingHorizontal: spacing.lg },
});
