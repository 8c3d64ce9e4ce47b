import { z } from 'zod';

export const lineErrorSchema = z.object({
  line: z.int().describe("The row's number, as a spreadsheet shows it"),
  message: z.string(),
});
export type LineError = z.infer<typeof lineErrorSchema>;
