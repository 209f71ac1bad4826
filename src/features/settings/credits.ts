import licenseTexts from './licenseTexts.json';

export type Credit = { name: string; copyright: string; license: { name: string; paragraphs: string[] } };

/** Copyright notices and licence texts are legal text, so they are not translated. */
export const CREDITS = {
  fonts: [
    {
      name: 'Outfit',
      copyright: 'Copyright 2021 The Outfit Project Authors (https://github.com/Outfitio/Outfit-Fonts)',
      license: licenseTexts.ofl,
    },
    {
      name: 'Zen Maru Gothic',
      copyright: 'Copyright 2021 The Zen Maru Gothic Project Authors (https://github.com/googlefonts/zen-marugothic)',
      license: licenseTexts.ofl,
    },
  ],
  icons: [
    { name: 'Feather', copyright: 'Copyright (c) 2014-2017 Cole Bemis', license: licenseTexts.mit },
    {
      name: 'Expo Vector Icons',
      copyright: 'Copyright (c) 2015 Joel Arvidsson\nCopyright (c) 2020 650 Industries',
      license: licenseTexts.mit,
    },
  ],
  almanac: [
    { name: 'holiday_jp', copyright: 'Copyright (c) 2016 holiday-jp', license: licenseTexts.mit },
    {
      name: 'Astronomy Engine',
      copyright: 'Copyright (c) 2019-2023 Don Cross <cosinekitty@gmail.com>',
      license: licenseTexts.mit,
    },
  ],
} satisfies Record<string, Credit[]>;
