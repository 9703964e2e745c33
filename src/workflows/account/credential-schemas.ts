import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 8;
/** Firebase Authentication's limit. */
const MAX_PASSWORD_LENGTH = 4096;

// Keyboards capitalise the first letter and add a space after a suggestion.
const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'Enter your email address.')
  .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, 'Enter an email address like name@example.com.');
const currentPasswordSchema = z.string().min(1, 'Enter your password.');
const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
  .max(MAX_PASSWORD_LENGTH, 'Use a shorter password.');

export const signInSchema = z.object({ email: emailSchema, password: currentPasswordSchema });
export const createAccountSchema = z.object({ email: emailSchema, password: newPasswordSchema });
export const resetPasswordSchema = z.object({ email: emailSchema });
export const deleteAccountSchema = z.object({ password: currentPasswordSchema });
