import { createContext, use, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import type { Language } from '@/domain/preferences';

import { createFormatter } from './createFormatter';
import { createI18n } from './createI18n';

const FormatterContext = createContext(createFormatter('en', true));

type Props = { language: Language; uses24HourClock: boolean; children: ReactNode };

export function LocaleProvider({ language, uses24HourClock, children }: Props) {
  const i18n = createI18n(language);
  const formatter = createFormatter(language, uses24HourClock);
  return (
    <I18nextProvider i18n={i18n}>
      <FormatterContext value={formatter}>{children}</FormatterContext>
    </I18nextProvider>
  );
}

export const useFormatter = () => use(FormatterContext);
