/** Display formats shared by the app and the documents that the server renders. */
import {
  formatChinaDate,
  formatChinaTime,
  getCity,
  isCityCode,
  listPeaks,
  type Instant,
  type Language,
  type Peaks,
  type Place,
} from '@coldchain/domain';

const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');
const WEEKDAYS = {
  en: 'Sun Mon Tue Wed Thu Fri Sat'.split(' '),
  zh: '周日 周一 周二 周三 周四 周五 周六'.split(' '),
};

const DURATION_UNITS = {
  en: { day: 'd', hour: 'h', minute: 'min', second: 's' },
  zh: { day: '天', hour: '小时', minute: '分钟', second: '秒' },
};

const WEIGHT_UNITS = {
  en: { kilogram: 'kg', tonne: 't' },
  zh: { kilogram: '公斤', tonne: '吨' },
};
const KG_PER_TONNE = 1000;

const STOP_NAMES = {
  en: { only: 'Delivery', numbered: 'Stop' },
  zh: { only: '卸货地', numbered: '卸货地' },
};

/** For a city code from a newer server. */
const UNKNOWN_CITY_NAMES = { en: 'Other city', zh: '其他城市' };

/** Dates and times are China Standard Time. */
export interface Formatter {
  language: Language;
  /** `8 Jan` or `1月8日`. Outside the current year, `8 Jan 2026` or `2026年1月8日`. */
  formatDay: (instant: Instant) => string;
  /** `8 Jan 14:30` or `1月8日 14:30`. */
  formatDateTime: (instant: Instant) => string;
  /** `Tue` or `周二`. */
  formatWeekday: (instant: Instant) => string;
  /** To the minute, such as `1 d 2 h 5 min`, or in seconds below one. */
  formatDuration: (seconds: number) => string;
  /** `999 kg`, or from 1,000 kg unrounded tonnes: `1.005 t`. */
  formatWeight: (weightKg: number) => string;
  /** `Stop 2`, or `Delivery` if `stopCount` is 1. */
  formatStop: (seq: number, stopCount: number) => string;
  formatCity: (cityCode: string) => string;
  /** `Shanghai → Suzhou → Nanjing`. */
  formatRoute: (cityCodes: readonly string[]) => string;
  /** The city, and the district if there is one. */
  formatRegion: (place: Pick<Place, 'cityCode' | 'districtCode'>) => string;
}

/** `14:30`. */
export function formatClockTime(instant: Instant): string {
  return formatChinaTime(instant).slice(11, 16);
}

export function getChinaYear(instant: Instant): number {
  return Number(formatChinaTime(instant).slice(0, 4));
}

/** `8 Jan` or `1月8日`, for a label whose year is shown nearby. */
export function formatMonthDay(instant: Instant, language: Language): string {
  const time = formatChinaTime(instant);
  const [month, day] = [Number(time.slice(5, 7)), Number(time.slice(8, 10))];
  return language === 'zh' ? `${month}月${day}日` : `${day} ${MONTHS[month - 1]}`;
}

export function formatNumber(value: number): string {
  return value.toLocaleString('en-US');
}

/** Shows a second decimal if there is one, so that −17.96 is not displayed as the in-band −18.0. */
export function formatCelsius(celsius: number): string {
  const digits = Math.abs(celsius).toFixed(2).replace(/0$/, '');
  const sign = celsius < 0 && Number(digits) > 0 ? '−' : '';
  return `${sign}${digits}°C`;
}

/** `10.0°C`, or `10.0°C / −4.0°C` for readings on both sides of the band. */
export function formatPeaks(peaks: Peaks): string {
  return listPeaks(peaks).map(formatCelsius).join(' / ');
}

function formatDuration(seconds: number, language: Language): string {
  const units = DURATION_UNITS[language];
  if (Math.round(seconds) < 60) return `${Math.round(seconds)} ${units.second}`;

  const minutes = Math.round(seconds / 60);
  const hours = Math.floor(minutes / 60);
  const parts: [number, string][] = [
    [Math.floor(hours / 24), units.day],
    [hours % 24, units.hour],
    [minutes % 60, units.minute],
  ];
  return parts
    .filter(([count]) => count > 0)
    .flat()
    .join(' ');
}

function formatWeight(weightKg: number, language: Language): string {
  const { kilogram, tonne } = WEIGHT_UNITS[language];
  if (weightKg < KG_PER_TONNE) return `${formatNumber(weightKg)} ${kilogram}`;

  const tonnes = (weightKg / KG_PER_TONNE).toLocaleString('en-US', { maximumFractionDigits: 6 });
  return `${tonnes} ${tonne}`;
}

/** Without `currentYear` every date shows its year, as a document that is kept must. */
export function createFormatter(language: Language, currentYear?: number): Formatter {
  const isChinese = language === 'zh';

  function formatDay(instant: Instant): string {
    const year = getChinaYear(instant);
    const monthDay = formatMonthDay(instant, language);
    if (year === currentYear) return monthDay;
    return isChinese ? `${year}年${monthDay}` : `${monthDay} ${year}`;
  }

  function formatStop(seq: number, stopCount: number): string {
    const { only, numbered } = STOP_NAMES[language];
    return stopCount === 1 ? only : `${numbered} ${seq}`;
  }

  function formatCity(cityCode: string): string {
    if (!isCityCode(cityCode)) return UNKNOWN_CITY_NAMES[language];
    return getCity(cityCode)[isChinese ? 'short' : 'english'];
  }

  return {
    language,
    formatDay,
    formatCity,
    formatStop,
    formatWeight: (weightKg) => formatWeight(weightKg, language),
    formatDateTime: (instant) => `${formatDay(instant)} ${formatClockTime(instant)}`,
    formatWeekday: (instant) =>
      WEEKDAYS[language][new Date(formatChinaDate(instant)).getUTCDay()] ?? '',
    formatDuration: (seconds) => formatDuration(seconds, language),
    formatRoute: (cityCodes) => cityCodes.map(formatCity).join(' → '),
    formatRegion({ cityCode, districtCode }) {
      if (!isCityCode(cityCode)) return UNKNOWN_CITY_NAMES[language];

      const district = getCity(cityCode).districts.find(({ code }) => code === districtCode);
      const city = formatCity(cityCode);
      return district ? `${city} · ${isChinese ? district.name : district.english}` : city;
    },
  };
}
