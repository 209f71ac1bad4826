const en = {
  title: 'Stamps',
  hint: 'Choose up to {{maxCount}} stamps for this day.',
  fullHint: 'All {{maxCount}} are chosen. Tap one to remove it.',
  limitReached: 'A day holds up to {{maxCount}} stamps.\nRemove one to add another.',
  remove: 'Remove {{name}}',
  saveFailed: 'The change could not be saved. Please try again.',
  storageNote: 'Stamps stay on this phone.',
};

const ja: typeof en = {
  title: 'スタンプ',
  hint: '1日に{{maxCount}}つまで貼れます。',
  fullHint: '{{maxCount}}つ貼りました。タップではがせます。',
  limitReached: 'スタンプは1日{{maxCount}}つまでです。\nどれかをはがしてから選んでください。',
  remove: '「{{name}}」をはがす',
  saveFailed: '変更を保存できませんでした。\nもう一度お試しください。',
  storageNote: 'スタンプはこの端末にだけ保存されます。',
};

export const stamps = { en, ja };
