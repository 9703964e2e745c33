import { sunTimesSchema } from '@/domain/sun-times';
import { forecastSchema } from '@/domain/weather/weather-report';

import { CloudError, type CloudFunctions } from '../cloud-functions/cloud-functions';
import { WeatherNotConfiguredError, type WeatherSource } from './weather-source';

export function createCloudWeatherSource(cloudFunctions: CloudFunctions): WeatherSource {
  return {
    async fetchForecast({ lat, lon }) {
      try {
        return await cloudFunctions.callFunction('getForecast', { lat, lon }, forecastSchema);
      } catch (error) {
        if (error instanceof CloudError && error.code === 'failed-precondition') {
          throw new WeatherNotConfiguredError(error.message);
        }
        throw error;
      }
    },

    fetchSunTimes: ({ lat, lon }, time, utcOffsetMin) =>
      cloudFunctions.callFunction('getSunTimes', { lat, lon, time, utcOffsetMin }, sunTimesSchema),
  };
}
