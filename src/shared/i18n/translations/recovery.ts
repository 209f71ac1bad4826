const en = {
  title: 'This page would not open',
  message: 'Something went wrong in the app.\nYour events and stamps are safe.',
  returnToToday: 'Back to today',
  openWithoutEvents: 'Open without events',
  eventsSuspended: 'Events are hidden for now. If one calendar causes this, switch it off in Settings.',
};

const ja: typeof en = {
  title: 'ページを開けませんでした',
  message: 'アプリで問題が起きました。\n予定やスタンプは消えていません。',
  returnToToday: '今日のページに戻る',
  openWithoutEvents: '予定を表示せずに開く',
  eventsSuspended: '予定を一時的に非表示にしました。原因のカレンダーがあれば、設定でオフにできます。',
};

export const recovery = { en, ja };
