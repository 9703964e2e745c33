import type { CloudFunctions } from '../cloud-functions/cloud-functions';
import type { WeatherSource } from './weather-source';

export function createCloudWeatherSource(_cloudFunctions: CloudFunctions): WeatherSource {
  return {};
}
