/** Writes to the device log only. `message` must hold no token, URL or text of the user's. */
export function logError(message: string, error: unknown): void {
    // eslint-disable-next-line no-console -- The one place that may use the console.
    console.error(message, error);
}
