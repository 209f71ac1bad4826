const en = {};

const ja: typeof en = {};

export const detail = { en, ja };
