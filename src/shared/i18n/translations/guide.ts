const en = {
  title: 'How to use',
  previousPage: 'Previous page',
  nextPage: 'Next page',
  pageNumber: 'Page {{pageNumber}} of {{pageCount}}',
  pages: {
    swipe: {
      title: 'Swipe to turn the page',
      body: 'Swipe left for the next day, week or month, and right to go back.\nThe pictures change every month.',
    },
    views: {
      title: 'Four views, one tap each',
      body: 'Tap Day, Week, Month or List to switch.\nIn Month, tap a date to open that day.',
    },
    today: {
      title: 'Come back to today',
      body: 'Tap Today to return from any date.\nYou stay in the same view.',
    },
    calendars: {
      title: 'Choose your calendars',
      body: 'Show work, private plans or both.\nSwitch each calendar on or off in Settings.',
    },
    holidays: {
      title: 'Seeing a holiday twice?',
      body: 'Japanese holidays are built in.\nIf one shows twice, switch off the holiday calendar in Settings.',
    },
    'sync-window': {
      title: 'Missing older events?',
      body: 'Meguri shows what your phone has synced. To see further back, lengthen the sync period in your phone’s calendar settings, if it has one.',
    },
  },
  tipsTitle: 'A few more tips',
  tips: {
    stamps: {
      title: 'Stamps',
      body: 'In Day, tap the smiling face to add up to three. Stamps stay on this phone and are not synced to your calendar or other devices.',
    },
    jump: { title: 'Jump to a month', body: 'Tap the month at the top of the page to pick any month or year.' },
    longPress: { title: 'Add from Month', body: 'Touch and hold a date to start an event on that day.' },
    quickEntry: {
      title: 'Quick entry',
      body: 'Your recent events appear under the title of a new event. Tap one to fill in its time and place.',
    },
    copy: { title: 'Copy to dates', body: 'Open an event and copy it to several dates at once. Handy for shifts.' },
    alerts: {
      title: 'Alerts',
      body: 'Your phone’s calendar delivers them. If none arrive, allow notifications for its calendar app.',
    },
    search: { title: 'Search', body: 'Tap the magnifying glass to search titles, places and notes.' },
    rokuyo: { title: 'What is Taian?', body: 'In Day, tap the rokuyo or a lucky day to read what it means.' },
  },
  contact: {
    button: 'Contact us (mail)',
    unavailable: 'Mail is not set up on this device.',
    subject: 'Question about Meguri',
    body: '(Please write your message here.)\n\n\nApp version: {{appVersion}}\nDevice OS: {{osName}} {{osVersion}}',
  },
};

const ja: typeof en = {
  title: '使い方',
  previousPage: '前のページ',
  nextPage: '次のページ',
  pageNumber: '{{pageCount}}ページ中{{pageNumber}}ページ目',
  pages: {
    swipe: {
      title: 'スワイプでめくる',
      body: '左にスワイプすると次のページ、\n右なら前のページへ。\n絵柄は毎月変わります。',
    },
    views: {
      title: '表示はワンタップで',
      body: '「日・週・月・リスト」で切り替え。\n月表示で日付をタップすると、\nその日のページが開きます。',
    },
    today: {
      title: 'いつでも今日へ',
      body: 'どこまでめくっても大丈夫。\n「今日」をタップすれば、\n同じ表示のまま今日に戻れます。',
    },
    calendars: {
      title: 'カレンダーを選ぶ',
      body: '仕事もプライベートも、見たいものだけ。\n設定の「表示するカレンダー」で\n切り替えられます。',
    },
    holidays: {
      title: '祝日が二重に出るときは',
      body: '日本の祝日は、はじめから入っています。\n端末の祝日カレンダーと重なったら、\n設定でオフにしてください。',
    },
    'sync-window': {
      title: '昔の予定が出ないときは',
      body: '表示できるのは同期済みの予定だけです。\n端末の設定に「同期期間」があれば、\n長くしてみてください。',
    },
  },
  tipsTitle: '知っておくと便利',
  tips: {
    stamps: {
      title: 'スタンプ',
      body: '日表示の笑顔のマークから、1日3つまで貼れます。この端末だけに保存され、カレンダーやほかの端末には同期されません。',
    },
    jump: { title: '見たい月へジャンプ', body: 'ページ左上の月をタップすると、\n年と月を選べます。' },
    longPress: { title: '長押しで予定を追加', body: '月表示で日付を長押しすると、\nその日の予定をすぐに書けます。' },
    quickEntry: {
      title: 'いつもの予定はワンタップ',
      body: '新しい予定のタイトルの下に、最近の予定が並びます。タップすると時間や場所もまとめて入ります。',
    },
    copy: {
      title: 'ほかの日にコピー',
      body: '予定を開くと、複数の日にまとめてコピーできます。シフトの入力に便利です。',
    },
    alerts: {
      title: '通知',
      body: '通知は端末のカレンダーから届きます。届かないときは、カレンダーアプリの通知をオンにしてください。',
    },
    search: { title: '検索', body: '虫めがねのボタンから、タイトル・場所・メモで予定を探せます。' },
    rokuyo: { title: '六曜の意味', body: '日表示で六曜や吉日をタップすると、意味が見られます。' },
  },
  contact: {
    button: 'メールで問い合わせ',
    unavailable: 'メールが設定されていません。',
    subject: 'めぐり手帳についてのお問い合わせ',
    body: '（こちらに内容をご記入ください）\n\n\nアプリのバージョン：{{appVersion}}\n端末のOS：{{osName}} {{osVersion}}',
  },
};

export const guide = { en, ja };
