export const ILLUSTRATIONS = {
  'permission-gate': { source: require('@assets/illustrations/permission-gate.webp'), aspectRatio: 390 / 400 },
  'access-denied': { source: require('@assets/illustrations/access-denied.webp'), aspectRatio: 200 / 150 },
  'empty-day': { source: require('@assets/illustrations/empty-day.webp'), aspectRatio: 200 / 150 },
  'empty-list': { source: require('@assets/illustrations/empty-list.webp'), aspectRatio: 200 / 150 },
  'no-search-result': { source: require('@assets/illustrations/no-search-result.webp'), aspectRatio: 200 / 150 },
  'read-error': { source: require('@assets/illustrations/read-error.webp'), aspectRatio: 200 / 150 },
  'no-calendar-selected': {
    source: require('@assets/illustrations/no-calendar-selected.webp'),
    aspectRatio: 200 / 150,
  },
  editor: { source: require('@assets/illustrations/editor.webp'), aspectRatio: 120 / 56 },
  'guide-swipe': { source: require('@assets/illustrations/guide-swipe.webp'), aspectRatio: 300 / 220 },
  'guide-views': { source: require('@assets/illustrations/guide-views.webp'), aspectRatio: 300 / 220 },
  'guide-today': { source: require('@assets/illustrations/guide-today.webp'), aspectRatio: 300 / 220 },
  'guide-calendars': { source: require('@assets/illustrations/guide-calendars.webp'), aspectRatio: 300 / 220 },
  'guide-holidays': { source: require('@assets/illustrations/guide-holidays.webp'), aspectRatio: 300 / 220 },
  'guide-sync-window': { source: require('@assets/illustrations/guide-sync-window.webp'), aspectRatio: 300 / 220 },
} satisfies Record<string, { source: number; aspectRatio: number }>;

export type IllustrationName = keyof typeof ILLUSTRATIONS;
