const QR_PREFIX = 'VTB:';

/** The text of a badge's QR code. */
export function badgeQr(badge: string, enrolToken: string | null): string {
  return QR_PREFIX + (enrolToken ? `${badge}:${enrolToken}` : badge);
}

/** Reads a scanned QR, or the typed code under it. */
export function readBadge(text: string): { badge: string; enrolToken: string | null } {
  const code = text.trim();
  if (!code.toUpperCase().startsWith(QR_PREFIX)) return { badge: code, enrolToken: null };
  const [badge = '', enrolToken = null] = code.slice(QR_PREFIX.length).split(':');
  return { badge, enrolToken };
}

/** Badges compare by this: QR or code, in any case, with or without dashes and spaces. */
export function badgeKey(text: string): string {
  return readBadge(text).badge.toUpperCase().replace(/[\s-]/g, '');
}
