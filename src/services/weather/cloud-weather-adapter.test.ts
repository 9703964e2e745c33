import { ORIGIN } from '@tests/support/test-data';

import { CloudError } from '../cloud-functions/cloud-functions';
import { createCloudWeatherSource } from './cloud-weather-adapter';
import { WeatherNotConfiguredError } from './weather-source';

describe('createCloudWeatherSource', () => {
  it('converts failed-precondition to WeatherNotConfiguredError', async () => {
    const error = new CloudError('failed-precondition', 'WEATHER_PROVIDER_URL is unset');
    const source = createCloudWeatherSource({ callFunction: () => Promise.reject(error) });

    await expect(source.fetchForecast(ORIGIN)).rejects.toThrow(WeatherNotConfiguredError);
  });
});
