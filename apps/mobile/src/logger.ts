/** Writes to the device log. `message` and `cause` must hold no token and no journal text. */
export function logWarning(message: string, cause?: unknown): void {
  console.warn(message, cause);
}
