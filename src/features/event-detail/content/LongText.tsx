import { View } from 'react-native';

import { MAX_NOTES_LENGTH } from '@/domain/editing/validation';
import { splitIntoBlocks } from '@/domain/text/characters';
import { AppText } from '@/shared/components/AppText';

/** Selectable text of any length. A phone draws each text view into one bitmap of limited height, so it uses several. */
export function LongText({ text }: { text: string }) {
  return (
    <View>
      {splitIntoBlocks(text, MAX_NOTES_LENGTH).map((block, index) => (
        <AppText key={index} selectable>
          {block}
        </AppText>
      ))}
    </View>
  );
}
