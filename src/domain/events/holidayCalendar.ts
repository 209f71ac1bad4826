export type CalendarIdentity = {
  title: string;
  source: string;
  allowsModifications: boolean;
  /** Android only. Google's holiday calendars have an owner address that contains `#holiday@`. */
  ownerAccount?: string | null;
};

const GOOGLE_HOLIDAY_ADDRESS = /#holiday@/;
const HOLIDAY_TERM = /holiday|祝日|祝祭日|休日/;
const PUBLIC_HOLIDAY_TITLES = [
  /^(日本の?|国民の)?(祝日|祝祭日)(カレンダー)?$/,
  /^日本の休日$/,
  /^((public|national) )?holidays in japan$/,
  /^(japan|japanese|us|uk|public|national)( public| national)? holidays$/,
];

const normalizeText = (text: string) => text.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim();

/**
 * Detects calendars that duplicate the bundled holidays. A writable calendar can be personal ("Holiday plans"),
 * so it matches only when its whole title names public holidays.
 */
export function isHolidayCalendar(calendar: CalendarIdentity): boolean {
  const title = normalizeText(calendar.title);
  const source = normalizeText(calendar.source);
  const ownerAccount = normalizeText(calendar.ownerAccount ?? '');
  if ([title, source, ownerAccount].some((text) => GOOGLE_HOLIDAY_ADDRESS.test(text))) return true;
  if (calendar.allowsModifications) return PUBLIC_HOLIDAY_TITLES.some((pattern) => pattern.test(title));
  const isSourceAnAddress = source.includes('@');
  return HOLIDAY_TERM.test(title) || (!isSourceAnAddress && HOLIDAY_TERM.test(source));
}
