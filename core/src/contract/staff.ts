import { z } from 'zod';

import { LIMITS } from '../limits';
import { ROLES } from '../vocabulary';

import { id, instant, name, text } from './common';

const userId = text(LIMITS.code).regex(/^[\w.-]{6,12}$/, 'Use 6 to 12 letters or digits');

const staffFields = z.object({
  name,
  role: z.enum(ROLES, 'Choose a role'),
  unitId: id.nullable(),
  photoUrl: text(LIMITS.scan).nullable(),
  active: z.boolean(),
});

export const staffSchema = staffFields.extend({
  id,
  companyId: id.nullable().describe('Null until a first admin has set the company up'),
  userId: z.string(),
  deletedAt: instant.nullable(),
});
export type Staff = z.infer<typeof staffSchema>;

/** As an admin's device keeps it, so that badges resolve offline. */
export const badgedStaffSchema = staffSchema.extend({ badge: z.string() });
export type BadgedStaff = z.infer<typeof badgedStaffSchema>;

export const staffChangeSchema = staffFields.partial();
export type StaffChange = z.input<typeof staffChangeSchema>;

export const newStaffSchema = staffFields
  .partial({ unitId: true, photoUrl: true, active: true })
  .extend({ userId: userId.optional() });
export type NewStaff = z.input<typeof newStaffSchema>;

export const badgeSchema = z.object({
  qr: z.string().describe('The text to draw as a QR code'),
  badge: z.string(),
  enrolToken: z.string().nullable(),
  enrolTokenExpires: instant.nullable(),
});
export type Badge = z.infer<typeof badgeSchema>;

/** All that is printed for a person when their account is made or reset. It is given only once. */
export const credentialedStaffSchema = staffSchema.extend({
  ...badgeSchema.shape,
  temporaryPassword: z.string(),
});
export type CredentialedStaff = z.infer<typeof credentialedStaffSchema>;
