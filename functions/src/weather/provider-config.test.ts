import { readProviderConfig } from './provider-config';

const ENVIRONMENT = {
  WEATHER_PROVIDER_URL: 'https://weather.example/api/',
  WEATHER_ATTRIBUTION: 'Example data',
  WEATHER_API_KEY: 'key',
};

describe('readProviderConfig', () => {
  it('reads the three variables and removes the trailing slash', () => {
    expect(readProviderConfig(ENVIRONMENT)).toEqual({
      baseUrl: 'https://weather.example/api',
      attribution: 'Example data',
      apiKey: 'key',
    });
  });

  it.each([
    ['WEATHER_PROVIDER_URL', undefined],
    ['WEATHER_PROVIDER_URL', 'weather.example'],
    ['WEATHER_ATTRIBUTION', ' '],
  ])('fails with failed-precondition when %s is %j', (name, value) => {
    expect(() => readProviderConfig({ ...ENVIRONMENT, [name]: value })).toThrow(
      expect.objectContaining({
        code: 'failed-precondition',
        message: expect.stringContaining(name),
      }),
    );
  });
});
