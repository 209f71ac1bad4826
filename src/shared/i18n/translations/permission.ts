const en = {
  title: 'Your plans, on a new page every month',
  reason: 'Meguri uses the calendar already on your phone, so it needs your permission.',
  benefits: {
    existingEvents: 'Your events appear right away',
    sharedEvents: 'What you add shows in other apps too',
    privacy: 'No account. Meguri sends nothing out',
  },
  skip: 'Not now',
  denied: {
    title: 'Calendar access is off',
    reason: 'Turn it on to see and add events. Holidays and rokuyo show without it.',
    step: 'Step {{stepNumber}}: {{text}}',
    openSettings: 'Tap “Open Settings” below',
    ios: { openPermission: 'Tap “Calendars”', grant: 'Choose “Full Access”' },
    android: { openPermission: 'Tap “Permissions”, then “Calendar”', grant: 'Choose “Allow”' },
    allowAgain: 'Allow again',
  },
};

const ja: typeof en = {
  title: 'いつもの予定を、\n毎月あたらしいページに',
  reason: '端末のカレンダーをそのまま使うため、\nアクセスの許可をお願いします。',
  benefits: {
    existingEvents: '登録済みの予定がすぐに見られます',
    sharedEvents: '書いた予定はほかのアプリにも反映',
    privacy: '会員登録なし。外部への送信もなし',
  },
  skip: 'あとで',
  denied: {
    title: 'カレンダーへの\nアクセスがオフです',
    reason: 'オンにすると予定を表示・追加できます。\n祝日と六曜はこのままでも見られます。',
    step: '手順{{stepNumber}}：{{text}}',
    openSettings: '下の「設定を開く」をタップ',
    ios: { openPermission: '「カレンダー」をタップ', grant: '「フルアクセス」を選ぶ' },
    android: { openPermission: '「権限」→「カレンダー」をタップ', grant: '「許可する」を選ぶ' },
    allowAgain: 'もう一度許可する',
  },
};

export const permission = { en, ja };
