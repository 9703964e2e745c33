/**
 * Lets pending renders and touches run between two steps of long work.
 * @throws Error when `signal` is aborted, which ends that work.
 */
export async function yieldToEventLoop(signal?: AbortSignal): Promise<void> {
  await new Promise((resolve) => setTimeout(resolve, 0));
  // React Native's AbortSignal has no throwIfAborted.
  if (signal?.aborted) throw new Error('The operation was aborted');
}
