import { z } from 'zod';

import { LIMITS } from '../limits';
import { NOTIFICATION_KINDS } from '../vocabulary';

import { requiredText } from './common';
import { staffSchema } from './staff';

const password = z
  .string('Enter your password')
  .min(1, 'Enter your password')
  .max(LIMITS.passwordMax);
const newPassword = z
  .string('Choose a password')
  .min(LIMITS.passwordMin, `Use at least ${LIMITS.passwordMin} characters`)
  .max(LIMITS.passwordMax, `Use at most ${LIMITS.passwordMax} characters`);
const token = requiredText(LIMITS.scan);

export const signInSchema = z
  .object({ userId: token.optional(), badge: token.optional(), password })
  .refine((body) => body.userId ?? body.badge, { path: ['userId'], error: 'Enter your user ID' });
export type SignIn = z.input<typeof signInSchema>;

export const passwordChangeSchema = z.object({ currentPassword: password, newPassword });
export type PasswordChange = z.input<typeof passwordChangeSchema>;

export const enrolmentSchema = z.object({
  enrolToken: token,
  temporaryPassword: password,
  newPassword,
});
export type Enrolment = z.input<typeof enrolmentSchema>;

export const accountDeletionSchema = z.object({ password });
export const refreshSchema = z.object({ refreshToken: token });

export const signedInSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  mustChangePassword: z.boolean(),
  staff: staffSchema,
});
export type SignedIn = z.infer<typeof signedInSchema>;

export const preferencesSchema = z.object({
  mutedNotifications: z.array(z.enum(NOTIFICATION_KINDS)).max(NOTIFICATION_KINDS.length),
});
export type Preferences = z.infer<typeof preferencesSchema>;
