import { useTranslation } from 'react-i18next';

import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { Sheet } from '@/shared/components/Sheet';
import { SheetBody } from '@/shared/components/SheetBody';

export function DiscardSheet({ onDiscard, onClose }: { onDiscard(): void; onClose(): void }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('editor.discard.title')} onClose={onClose}>
      <SheetBody>
        <AppText color="mutedText">{t('editor.discard.message')}</AppText>
        <Button variant="destructive" label={t('editor.discard.confirm')} testID="discard-button" onPress={onDiscard} />
        <Button variant="secondary" label={t('editor.discard.cancel')} onPress={onClose} />
      </SheetBody>
    </Sheet>
  );
}
