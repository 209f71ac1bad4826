import { Image, type ImageStyle } from 'expo-image';

import type { StampId } from '@/domain/stamps';

import { STAMP_IMAGES } from '../art/stampImages';

type Props = { stampId: StampId; size: number; style?: ImageStyle };

/** Decorative: the date or control that contains it speaks the stamp's name. */
export function StampImage({ stampId, size, style }: Props) {
  return (
    <Image
      source={STAMP_IMAGES[stampId]}
      style={[{ width: size, height: size }, style]}
      alt=""
      aria-hidden
      testID={`stamp-image-${stampId}`}
    />
  );
}
