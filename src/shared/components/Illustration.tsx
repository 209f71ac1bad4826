import { Image } from 'expo-image';

import { ILLUSTRATIONS, type IllustrationName } from '../art/illustrations';

export function Illustration({ name, width }: { name: IllustrationName; width: number }) {
  const { source, aspectRatio } = ILLUSTRATIONS[name];
  return (
    <Image source={source} style={{ width, height: width / aspectRatio }} contentFit="contain" alt="" aria-hidden />
  );
}
