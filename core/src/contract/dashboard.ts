import { z } from 'zod';

export const dashboardSchema = z.object({
  openDiscrepancies: z.int(),
  expiringSoon: z.int(),
  activeVictims: z.int(),
  inTransit: z.int(),
});
export type Dashboard = z.infer<typeof dashboardSchema>;
