import type { Language } from '../domain/enums';
import type { IsoDate, IsoMonth } from '../domain/isoDate';

const LOCALES: Record<Language, string> = { de: 'de-AT', en: 'en-IE' };

const DATE_FORMATS = {
  /** 7 Jan 2027 */
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  /** Thursday 7 January 2027 */
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  /** Thu 7 Jan */
  weekday: { weekday: 'short', day: 'numeric', month: 'short' },
  /** 7 Jan */
  dayMonth: { day: 'numeric', month: 'short' },
  /** January 2027 */
  monthYear: { month: 'long', year: 'numeric' },
  /** January */
  month: { month: 'long' },
  /** Jan */
  shortMonth: { month: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateFormatName = keyof typeof DATE_FORMATS;

export interface Formatters {
  language: Language;
  locale: string;
  /** `€493.50`; a whole amount has no decimals. */
  formatAmount: (amountCents: number) => string;
  /** `6.50` or `6,50`: without currency and grouping, for fields and files. */
  formatAmountInput: (amountCents: number) => string;
  formatNumber: (value: number, fractionDigitCount?: number) => string;
  /** `−98.7 %` or `+12.0 %`. */
  formatSignedPercent: (percent: number) => string;
  formatDate: (date: IsoDate, formatName?: DateFormatName) => string;
  formatMonth: (month: IsoMonth, formatName?: DateFormatName) => string;
  /** Day and time of an instant in the device's current time zone. */
  formatTimestamp: (timestampMs: number) => string;
}

function createFormatters(language: Language): Formatters {
  const locale = LOCALES[language];
  // Constructing an Intl formatter is far slower than using one.
  const amountFormats: Record<number, Intl.NumberFormat> = {};
  const numberFormats: Record<number, Intl.NumberFormat> = {};
  const dateFormats: Partial<Record<DateFormatName, Intl.DateTimeFormat>> = {};

  const createNumberFormat = (digitCount: number, options?: Intl.NumberFormatOptions) =>
    // de-AT groups amounts with points but other numbers with spaces; `de` uses points.
    new Intl.NumberFormat(options ? locale : language, {
      minimumFractionDigits: digitCount,
      maximumFractionDigits: digitCount,
      ...options,
    });

  const formatNumber: Formatters['formatNumber'] = (value, digitCount = 0) => {
    const format = (numberFormats[digitCount] ??= createNumberFormat(digitCount));
    return (Number(value.toFixed(digitCount)) < 0 ? '−' : '') + format.format(Math.abs(value));
  };

  // A date without a zone is parsed and formatted as UTC, so the device's zone cannot shift it.
  const formatDate: Formatters['formatDate'] = (date, formatName = 'medium') =>
    (dateFormats[formatName] ??= new Intl.DateTimeFormat(locale, {
      ...DATE_FORMATS[formatName],
      timeZone: 'UTC',
    })).format(new Date(date));

  return {
    language,
    locale,
    formatNumber,
    formatDate,
    formatAmount(amountCents) {
      const digitCount = amountCents % 100 === 0 ? 0 : 2;
      const format = (amountFormats[digitCount] ??= createNumberFormat(digitCount, {
        style: 'currency',
        currency: 'EUR',
      }));
      return (amountCents < 0 ? '−' : '') + format.format(Math.abs(amountCents) / 100);
    },
    formatAmountInput: (amountCents) =>
      (amountCents / 100).toFixed(2).replace('.', language === 'de' ? ',' : '.'),
    formatSignedPercent: (percent) =>
      `${percent >= 0.05 ? '+' : ''}${formatNumber(percent, 1)}\u00a0%`,
    formatMonth: (month, formatName = 'monthYear') => formatDate(`${month}-01`, formatName),
    formatTimestamp: (timestampMs) =>
      new Date(timestampMs).toLocaleString(locale, {
        day: 'numeric',
        month: 'short',
        hour: '2-digit',
        minute: '2-digit',
      }),
  };
}

export const formattersByLanguage: Record<Language, Formatters> = {
  de: createFormatters('de'),
  en: createFormatters('en'),
};
