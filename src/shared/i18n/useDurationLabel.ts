import { useTranslation } from 'react-i18next';

import { splitDuration } from '@/domain/dates/duration';

/** Returns a function that writes a number of minutes as "1 hour 30 minutes". */
export function useDurationLabel(): (minuteCount: number) => string {
  const { t } = useTranslation();
  // i18next's plural keys need Intl.PluralRules, which Hermes lacks.
  return (minuteCount) =>
    splitDuration(minuteCount)
      .map(({ unit, amount }) => t(`detail.duration.${unit}.${amount === 1 ? 'one' : 'many'}`, { amount }))
      .reduce((larger, smaller) => t('detail.duration.pair', { larger, smaller }), '')
      .trim();
}
