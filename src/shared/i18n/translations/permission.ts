const en = {};

const ja: typeof en = {};

export const permission = { en, ja };
