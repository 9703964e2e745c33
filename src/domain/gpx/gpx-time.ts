/**
 * xsd:dateTime, and the unambiguous forms that apps write in its place: a space for `T`, no
 * seconds, a decimal comma, `UTC`, and an offset without a colon or without minutes.
 */
const TIME_PATTERN =
  /^((?:19|20)\d\d)[-/](\d\d?)[-/](\d\d?)[T ](\d\d?):(\d\d?)(?::(\d\d?)(?:[.,](\d+))?)? ?(?:Z|UTC|GMT)?([+-][01]\d:?(?:[0-5]\d)?)?$/i;

/** Converts `+05:30`, `-0800` or `+01` to minutes east of UTC. */
function parseOffsetMin(offsetText: string): number {
  const digits = offsetText.slice(1).replace(':', '');
  const offsetMin = Number(digits.slice(0, 2)) * 60 + Number(digits.slice(2));
  return offsetText.startsWith('-') ? -offsetMin : offsetMin;
}

/** Returns epoch milliseconds, or NaN. A time without a zone is UTC, as GPX specifies. */
export function parseGpxTime(timeText: string): number {
  const match = TIME_PATTERN.exec(timeText);
  if (!match) return NaN;
  const [, year, month, day, hour, minute, second = '0', fraction, offsetText] = match;
  const isValidDate = +month >= 1 && +month <= 12 && +day >= 1 && +day <= 31;
  if (!isValidDate || +hour > 24 || +minute > 59 || +second > 60) return NaN;
  const fractionMs = fraction ? Math.round(Number(`0.${fraction}`) * 1000) : 0;
  const offsetMs = offsetText ? parseOffsetMin(offsetText) * 60_000 : 0;
  return Date.UTC(+year, +month - 1, +day, +hour, +minute, +second) + fractionMs - offsetMs;
}

/** Returns the offset of a local time. Returns null for UTC, which implies no time zone. */
export function parseLocalOffsetMin(timeText: string): number | null {
  const offsetText = TIME_PATTERN.exec(timeText)?.at(-1);
  const offsetMin = offsetText ? parseOffsetMin(offsetText) : 0;
  return offsetMin === 0 ? null : offsetMin;
}
