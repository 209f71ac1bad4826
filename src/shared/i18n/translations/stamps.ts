const en = {};

const ja: typeof en = {};

export const stamps = { en, ja };
