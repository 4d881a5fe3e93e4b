export interface ClockTime {
  digits: string;
  /** "AM", "PM" or the locale's equivalent. Empty on a 24-hour clock. */
  dayPeriod: string;
}

function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** The digits are always Latin, because the pixel font has no others. */
export function formatClockTime(epochMs: number, locale: string, uses24Hours: boolean): ClockTime {
  const date = new Date(epochMs);
  const minutes = padToTwoDigits(date.getMinutes());
  if (uses24Hours) {
    return { digits: `${padToTwoDigits(date.getHours())}:${minutes}`, dayPeriod: '' };
  }
  const parts = new Intl.DateTimeFormat(locale, { hour: 'numeric', hour12: true }).formatToParts(
    date,
  );
  return {
    digits: `${date.getHours() % 12 || 12}:${minutes}`,
    dayPeriod: parts.find(part => part.type === 'dayPeriod')?.value ?? '',
  };
}

export function formatLongDate(epochMs: number, locale: string): string {
  return new Intl.DateTimeFormat(locale, { weekday: 'long', day: 'numeric', month: 'long' }).format(
    epochMs,
  );
}

export function formatDateTime(epochMs: number, locale: string, uses24Hours: boolean): string {
  const date = new Intl.DateTimeFormat(locale, { day: 'numeric', month: 'short' }).format(epochMs);
  const { digits, dayPeriod } = formatClockTime(epochMs, locale, uses24Hours);
  return `${date}, ${digits} ${dayPeriod}`.trim();
}

export function formatCountdown(totalSeconds: number): string {
  return `${Math.floor(totalSeconds / 60)}:${padToTwoDigits(totalSeconds % 60)}`;
}
