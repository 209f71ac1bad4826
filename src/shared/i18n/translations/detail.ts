const en = {
  alarms: {
    label: 'Alert',
    none: 'None',
    atStart: 'At the start',
    before: '{{duration}} before',
    after: '{{duration}} after the start',
    onTheDay: 'On the day at {{time}}',
    dayBefore: 'The day before at {{time}}',
    earlierDay: '{{duration}} before at {{time}}',
    laterDay: '{{duration}} later at {{time}}',
  },
  duration: {
    separator: ' ',
    week: { one: '1 week', many: '{{amount}} weeks' },
    day: { one: '1 day', many: '{{amount}} days' },
    hour: { one: '1 hour', many: '{{amount}} hours' },
    minute: { one: '1 minute', many: '{{amount}} minutes' },
  },
};

const ja: typeof en = {
  alarms: {
    label: '通知',
    none: 'なし',
    atStart: '開始時刻',
    before: '{{duration}}前',
    after: '開始の{{duration}}後',
    onTheDay: '当日の{{time}}',
    dayBefore: '前日の{{time}}',
    earlierDay: '{{duration}}前の{{time}}',
    laterDay: '{{duration}}後の{{time}}',
  },
  duration: {
    separator: '',
    week: { one: '1週間', many: '{{amount}}週間' },
    day: { one: '1日', many: '{{amount}}日' },
    hour: { one: '1時間', many: '{{amount}}時間' },
    minute: { one: '1分', many: '{{amount}}分' },
  },
};

export const detail = { en, ja };
