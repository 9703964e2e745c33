import { formatTemperature, formatWindSpeed } from './weather-units';

describe('formatWindSpeed', () => {
  it.each([
    ['kmh', '36', 'km/h'],
    ['mph', '22', 'mph'],
    ['knots', '19', 'knots'],
    ['mps', '10.0', 'm/s'],
  ])('converts 10 m/s to %s', (windUnit, value, unit) => {
    expect(formatWindSpeed(10, windUnit)).toEqual({ value, unit });
  });

  it('uses the singular for one knot', () => {
    expect(formatWindSpeed(0.5, 'knots')).toEqual({ value: '1', unit: 'knot' });
  });

  it('distinguishes a missing speed from calm', () => {
    expect(formatWindSpeed(null, 'kmh').value).toBe('--');
    expect(formatWindSpeed(0, 'kmh').value).toBe('0');
  });
});

describe('formatTemperature', () => {
  it('converts to Fahrenheit', () => {
    expect(formatTemperature(20, 'fahrenheit')).toEqual({ value: '68', unit: '°F' });
  });

  it('has no minus sign when the value rounds to zero', () => {
    expect(formatTemperature(-0.3, 'celsius').value).toBe('0');
  });
});
