import { PlumBranch } from './PlumBranch';
import { createLine, Place } from '../scenery';

export const CRIMSON_BLOSSOMS = ['#E8487A', '#F06C96', '#F898B6'];
const WHITE_PLUM = { blossomColors: ['#FFFFFF', '#FFE9F0'], barkColor: '#A392BE' };

/** A snow-laden crimson plum at the right edge of the header, in canvas coordinates. Its low bough is at y 137. */
export function OldPlumTree() {
  return (
    <>
      <Place opacity={0.5}>
        <PlumBranch
          seed={21}
          joints={[
            [394, 66],
            [362, 44],
            [334, 48],
            [306, 34],
            [272, 38],
          ]}
          width={4}
          {...WHITE_PLUM}
        />
        <PlumBranch
          seed={22}
          joints={[
            [362, 44],
            [356, 22],
            [338, 6],
          ]}
          width={2.4}
          {...WHITE_PLUM}
        />
        <PlumBranch
          seed={23}
          joints={[
            [306, 34],
            [300, 16],
            [284, 6],
          ]}
          width={2}
          {...WHITE_PLUM}
        />
        <PlumBranch
          seed={24}
          joints={[
            [392, 40],
            [380, 24],
            [382, 4],
          ]}
          width={2}
          {...WHITE_PLUM}
        />
      </Place>
      <PlumBranch
        seed={1}
        joints={[
          [374, 104],
          [348, 80],
          [318, 74],
          [296, 58],
          [266, 60],
        ]}
        width={6}
        blossomColors={CRIMSON_BLOSSOMS}
        hasSnow
        blossomCount={4}
      />
      <PlumBranch
        seed={2}
        joints={[
          [318, 74],
          [288, 82],
          [262, 76],
          [232, 80],
          [204, 70],
        ]}
        width={3.4}
        blossomColors={CRIMSON_BLOSSOMS}
        hasSnow
      />
      <PlumBranch
        seed={3}
        joints={[
          [348, 80],
          [344, 66],
          [334, 56],
        ]}
        width={2.6}
        blossomColors={CRIMSON_BLOSSOMS}
      />
      <path
        d="M356 200C368 190 372 176 364 160C358 146 364 130 370 118C374 108 368 98 376 84L392 70V96C386 112 388 124 382 138C378 152 394 168 390 184L396 202Z"
        fill="#634650"
      />
      <path d="M371 186q4-12-2-26M370 140q2-10 7-18" {...createLine('#8C6A72', 1.6)} />
      <PlumBranch
        seed={5}
        joints={[
          [380, 90],
          [370, 72],
          [378, 56],
        ]}
        width={3}
        blossomColors={CRIMSON_BLOSSOMS}
        blossomCount={4}
      />
      <PlumBranch
        seed={6}
        joints={[
          [368, 150],
          [346, 140],
          [316, 141],
          [300, 134],
        ]}
        width={8}
        blossomColors={CRIMSON_BLOSSOMS}
        blossomCount={0}
        hasSnow
      />
      <PlumBranch
        seed={7}
        joints={[
          [350, 144],
          [342, 160],
          [324, 168],
        ]}
        width={2.4}
        blossomColors={CRIMSON_BLOSSOMS}
      />
      <PlumBranch
        seed={9}
        joints={[
          [301, 135],
          [299, 118],
          [303, 102],
        ]}
        width={2.2}
        blossomColors={CRIMSON_BLOSSOMS}
        blossomCount={2}
      />
      <PlumBranch
        seed={8}
        joints={[
          [376, 160],
          [384, 142],
          [380, 120],
        ]}
        width={2}
        blossomColors={CRIMSON_BLOSSOMS}
        blossomCount={2}
      />
      <path d="M342 204Q356 192 372 197Q384 192 392 196V208Z" fill="#FFFFFF" />
    </>
  );
}
