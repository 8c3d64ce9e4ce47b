const ADDRESS = /^(https?:\/\/)?((?:[\w.-]+|\[[\da-f:]+\])(?::\d{1,5})?(?:\/[^\s/?#]+)*)\/*$/i;

/** A typed address as a base URL, HTTPS unless it says otherwise; null if it is not an address. */
export function toServerAddress(typed: string): string | null {
  const [, scheme = 'https://', rest] = ADDRESS.exec(typed.trim()) ?? [];
  return rest ? scheme.toLowerCase() + rest : null;
}
