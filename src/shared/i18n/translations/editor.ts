const en = {};

const ja: typeof en = {};

export const editor = { en, ja };
