/** Returns the minutes east of UTC in the device's time zone at `time`. */
export function getDeviceUtcOffsetMin(time: number): number {
  // Subtraction avoids the -0 that negation gives in UTC.
  return 0 - Math.round(new Date(time).getTimezoneOffset());
}
