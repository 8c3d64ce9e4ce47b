/** Sizes past which a request is refused. Forms cap their fields with the same figures. */
export const LIMITS = {
  name: 120,
  code: 64,
  scan: 512,
  note: 2000,
  quantity: 1_000_000,
  amount: 100_000_000,
  entriesPerAction: 2000,
  pageRows: 200,
  parLines: 500,
  barcodesPerDrug: 100,
  passwordMin: 10,
  passwordMax: 256,
  temporaryPasswordDays: 14,
  importRows: 5000,
  bodyBytes: 2 * 1024 * 1024,
  fileBytes: 5 * 1024 * 1024,
} as const;
