import { z } from 'zod';
import { amount, optional, skills, text } from './fields.js';
import { NOTIFICATION_TYPES } from './notifications.js';

const ROLES = ['freelancer', 'client'];
export const DELETED_USER = 'Deleted user';
export const BLOCKED = 'One of you has blocked the other.';

export const PROFILE_LIMITS = {
  displayName: { min: 1, max: 60 },
  title: { max: 100 },
  bio: { max: 5000 },
  skills: { max: 30 },
};

const EMAIL_PROBLEM = 'Enter an email address, such as name@example.com.';

const email = z
  .string({ error: EMAIL_PROBLEM })
  // An address copied from a contact or a page can bring marks that nobody can see to remove.
  .overwrite((typed) => typed.replace(/\p{Cf}/gu, ''))
  .trim()
  .toLowerCase()
  .normalize()
  .max(254, EMAIL_PROBLEM)
  .regex(/^[^\s@\p{C}]{1,64}@[^\s@.\p{C}]+(\.[^\s@.\p{C}]+)+$/u, EMAIL_PROBLEM);

// No mail is sent to prove an address, so a slip would only show as an account that won't open.
const newEmail = email.regex(/^[^,;:<>()[\]"\\]*$/, EMAIL_PROBLEM);

// Spaces in a password count. Keyboards encode "é" in two ways, so it is normalised.
const typedPassword = z.string({ error: 'Enter your password.' }).normalize();

const currentPassword = typedPassword.min(1, 'Enter your password.');

const newPassword = typedPassword
  .refine((value) => [...value].length >= 8, 'The password needs at least 8 characters.')
  .refine((value) => [...value].length <= 200, 'The password can have at most 200 characters.');

const displayName = text('Your name', PROFILE_LIMITS.displayName);

export const signInForm = z.object({ email, password: currentPassword });

export const signUpForm = z.object({
  role: z.enum(ROLES, { error: 'Choose freelancer or client.' }),
  displayName,
  email: newEmail,
  password: newPassword,
});

export const profileForm = z
  .object({
    displayName,
    title: text('The title', PROFILE_LIMITS.title),
    bio: text('The bio', PROFILE_LIMITS.bio),
    skills: skills(PROFILE_LIMITS.skills),
    hourlyRate: optional(amount('The hourly rate')),
    notify: z.partialRecord(z.enum(Object.keys(NOTIFICATION_TYPES)), z.boolean()),
  })
  .partial();

export const passwordForm = z.object({ password: currentPassword, newPassword });

export const deleteAccountForm = z.object({ password: currentPassword });

export const needsProfile = (user) =>
  user.role === 'freelancer' && !user.title && user.skills.length === 0;
