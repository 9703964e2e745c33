import { randomUUID } from 'expo-crypto';

import type { IdGenerator } from './id-generator';

export const cryptoIdGenerator: IdGenerator = { generateId: randomUUID };
