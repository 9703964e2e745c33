import { FunctionsError, httpsCallable } from 'firebase/functions';

import type { FirebaseClient } from '../firebase/firebase-client';
import { CloudError, type CloudFunctions } from './cloud-functions';

function convertError(error: unknown): CloudError {
  if (!(error instanceof FunctionsError)) return new CloudError('internal', String(error));
  const code = error.code.replace('functions/', '');
  return new CloudError(code === 'internal' ? 'unreachable' : code, error.message, error.details);
}

export function createFirebaseFunctions({ functions }: FirebaseClient): CloudFunctions {
  return {
    async callFunction(name, request, responseSchema) {
      try {
        return responseSchema.parse((await httpsCallable(functions, name)(request)).data);
      } catch (error) {
        throw convertError(error);
      }
    },
  };
}
