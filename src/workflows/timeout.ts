/** Settles as `promise` does, or rejects after `timeoutMs`. The work itself is not cancelled. */
export function applyTimeout<Value>(
  promise: Promise<Value>,
  timeoutMs: number,
  createError = (message: string): Error => new Error(message),
): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(createError(`Timed out after ${timeoutMs} ms`)),
      timeoutMs,
    );
    promise.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
