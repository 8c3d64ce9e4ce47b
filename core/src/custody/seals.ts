/** Seals compare without regard to case or outer spaces. */
export function sealKey(seal: string): string {
  return seal.trim().toUpperCase();
}

/** A label of our own, for stock without a seal number. `id` is a random UUID. */
export function ownLabel(id: string): string {
  const digits = id.slice(-12).toUpperCase();
  return `VT-${digits.slice(0, 6)}-${digits.slice(6)}`;
}

export function isOwnLabel(seal: string): boolean {
  return /^VT-[0-9A-F]{6}-[0-9A-F]{6}$/.test(seal);
}
