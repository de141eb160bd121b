/** Display formats shared by the app and the documents that the server renders. */
import { getCity } from '../places/cities';
import type { Place } from '../places/place';
import { listPeaks, type Peaks } from '../temperature/peaks';
import { formatChinaTime, type Instant } from '../time';

export const LANGUAGES = ['zh', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

const DURATION_UNITS = {
  en: { day: 'd', hour: 'h', minute: 'min', second: 's' },
  zh: { day: '天', hour: '小时', minute: '分钟', second: '秒' },
};

/** Dates and times are China Standard Time. */
export interface Formatter {
  /** `8 Jan` or `1月8日`. */
  formatDay: (instant: Instant) => string;
  /** `8 Jan 14:30` or `1月8日 14:30`. */
  formatDateTime: (instant: Instant) => string;
  /** To the minute, such as `1 d 2 h 5 min`, or in seconds below one. */
  formatDuration: (seconds: number) => string;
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

export function formatNumber(value: number): string {
  return value.toLocaleString('en-US');
}

/** Shows a second decimal if there is one, so that −17.96 is not displayed as the in-band −18.0. */
export function formatCelsius(celsius: number): string {
  return `${celsius.toFixed(2).replace(/0$/, '').replace('-', '−')}°C`;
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

export function createFormatter(language: Language): Formatter {
  const isChinese = language === 'zh';

  function formatDay(instant: Instant): string {
    const time = formatChinaTime(instant);
    const [month, day] = [Number(time.slice(5, 7)), Number(time.slice(8, 10))];
    return isChinese ? `${month}月${day}日` : `${day} ${MONTHS[month - 1]}`;
  }

  function formatCity(cityCode: string): string {
    return getCity(cityCode)[isChinese ? 'short' : 'english'];
  }

  return {
    formatDay,
    formatCity,
    formatDateTime: (instant) => `${formatDay(instant)} ${formatClockTime(instant)}`,
    formatDuration: (seconds) => formatDuration(seconds, language),
    formatRoute: (cityCodes) => cityCodes.map(formatCity).join(' → '),
    formatRegion({ cityCode, districtCode }) {
      const district = getCity(cityCode).districts.find(({ code }) => code === districtCode);
      const city = formatCity(cityCode);
      return district ? `${city} · ${isChinese ? district.name : district.english}` : city;
    },
  };
}
