import type { TestResult } from '@bedside/contract';
import dayjs from 'dayjs';
import { t } from '../localization';

const TITLE = /^(mr|mrs|ms|miss|mx|dr)\.?$/i;

const nameParts = (name: string): string[] => name.split(/\s+/).filter((part) => !TITLE.test(part));

export function initials(name: string): string {
  const letters = nameParts(name).map((part) => Array.from(part)[0] ?? '');
  return [letters[0], letters.slice(1).at(-1)].join('').toUpperCase();
}

/** "Maya" for Maya Collins, but "Mrs Okafor" as she stands. */
export function familiarName(name: string): string {
  const [first = name] = name.split(/\s+/);
  return TITLE.test(first) ? name : first;
}

export function longDate(timestamp: string, now: Date = new Date()): string {
  const date = dayjs(timestamp);
  return date.format(date.year() === now.getFullYear() ? 'ddd D MMM' : 'D MMM YYYY');
}

export const shortDate = (timestamp: string): string => dayjs(timestamp).format('D MMM');

export function timeLeft(endsAt: string, now: Date = new Date()): string {
  const hours = dayjs(endsAt).diff(now, 'hour', true);
  if (hours <= 0) return t('library.ended');
  return hours > 24
    ? t('library.daysLeft', { count: Math.ceil(hours / 24) })
    : t('library.hoursLeft', { count: Math.ceil(hours) });
}

export function clockTime(seconds: number): string {
  const whole = Math.round(seconds);
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}

export function signed(change: number, write: (size: number) => string = String): string {
  return `${change > 0 ? '+' : change < 0 ? '−' : ''}${write(Math.abs(change))}`;
}

export function referenceRange({
  refLow,
  refHigh,
}: Pick<TestResult['values'][number], 'refLow' | 'refHigh'>): string | null {
  if (refLow !== null && refHigh !== null) {
    return refLow < 0 ? `${signed(refLow)} to ${refHigh}` : `${refLow}–${refHigh}`;
  }
  if (refHigh !== null) return `≤ ${refHigh}`;
  return refLow === null ? null : `≥ ${refLow}`;
}

/** "112 bpm" as its figure and its unit. */
export function splitReading(reading: string): [figure: string, unit: string] {
  const [figure = '', ...unit] = reading.split(' ');
  return [figure, unit.join(' ')];
}

export const dotted = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');
