import type { Language } from '@/domain/preferences';

import { almanac } from './translations/almanac';
import { common } from './translations/common';
import { detail } from './translations/detail';
import { editor } from './translations/editor';
import { guide } from './translations/guide';
import { permission } from './translations/permission';
import { planner } from './translations/planner';
import { recovery } from './translations/recovery';
import { search } from './translations/search';
import { settings } from './translations/settings';
import { stampNames } from './translations/stampNames';
import { stamps } from './translations/stamps';

export function getTranslations(language: Language) {
  return {
    almanac: almanac[language],
    common: common[language],
    detail: detail[language],
    editor: editor[language],
    guide: guide[language],
    permission: permission[language],
    planner: planner[language],
    recovery: recovery[language],
    search: search[language],
    settings: settings[language],
    stampNames: stampNames[language],
    stamps: stamps[language],
  };
}

export type Translations = ReturnType<typeof getTranslations>;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translations };
  }
}
