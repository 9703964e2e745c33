import { buildForecastUrl } from './forecast-provider';

describe('buildForecastUrl', () => {
  it('encodes the API key', () => {
    const config = { baseUrl: 'https://weather.example', apiKey: 'a&b=c' };

    const url = new URL(buildForecastUrl(config, { lat: 54, lon: -3 }));

    expect(url.searchParams.get('apikey')).toBe('a&b=c');
  });
});
