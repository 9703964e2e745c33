import type { CloudFunctions } from '../cloud-functions/cloud-functions';
import type { FitnessNetwork } from './fitness-network';

export function createCloudFitnessNetwork(_cloudFunctions: CloudFunctions): FitnessNetwork {
  return {};
}
