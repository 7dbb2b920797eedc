export const BILLING_TIMEOUT_MS = 15_000;

/**
 * Calls onTimeout if request is still pending after BILLING_TIMEOUT_MS. A store
 * request cannot be cancelled, so its late result is still returned.
 */
export async function awaitWithTimeout<T>(
  request: Promise<T>,
  onTimeout: () => void,
): Promise<T> {
  const timeout = setTimeout(onTimeout, BILLING_TIMEOUT_MS);
  try {
    return await request;
  } finally {
    clearTimeout(timeout);
  }
}
