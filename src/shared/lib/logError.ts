/** Logs the message only: an error object can carry the data that caused it. */
export function logError(operationName: string, error: unknown): void {
  const reason = error instanceof Error ? error.message : 'unknown error';
  console.warn(`${operationName} failed: ${reason}`);
}

/** Resolves to false, after logging the error, if `operation` rejects. */
export async function tryOperation(
  operationName: string,
  operation: () => Promise<unknown>,
): Promise<boolean> {
  try {
    await operation();
    return true;
  } catch (error) {
    logError(operationName, error);
    return false;
  }
}
