import type { CloudFunctions } from '../cloud-functions/cloud-functions';
import type { CloudSync } from './cloud-sync';

export function createCloudSync(_cloudFunctions: CloudFunctions): CloudSync {
  return {};
}
