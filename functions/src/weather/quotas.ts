import { HOUR_MS } from '@/domain/weather/weather-report';

import { firestore } from '../firebase-admin';
import { incrementUsage, usageSchema, type RateLimit, type Usage } from './rate-limit';

const INSTANCE_LIMIT: RateLimit = { maxCallCount: 120, windowMs: 60_000 };
const PROVIDER_LIMIT: RateLimit = { maxCallCount: 400, windowMs: HOUR_MS };

let instanceUsage: Usage | undefined;

/** Counts a request in this instance's memory, which bounds the Firestore reads that follow. */
export function consumeInstanceQuota(now: number): void {
  instanceUsage = incrementUsage(instanceUsage, INSTANCE_LIMIT, now);
}

/** Counts a provider call in a document that all instances share. */
export function consumeProviderQuota(now: number): Promise<void> {
  const document = firestore.collection('weatherQuota').doc('provider');
  return firestore.runTransaction(async (transaction) => {
    const usage = usageSchema.safeParse((await transaction.get(document)).data()).data;
    transaction.set(document, incrementUsage(usage, PROVIDER_LIMIT, now));
  });
}
