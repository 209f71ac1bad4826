const en = {};

const ja: typeof en = {};

export const guide = { en, ja };
