import { z } from 'zod';
import type { Limits, PlanName } from './plans';
import { nameField } from './records/fields';

export const LANGUAGES = ['en', 'ar'] as const;
export type Language = (typeof LANGUAGES)[number];

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];

export interface User {
  id: string;
  email: string;
  displayName: string;
  plan: PlanName;
  planEndsAt: number | null;
  trialUsed: boolean;
  storageBytes: number;
  locale: Language;
  theme: ThemeChoice;
  limits: Limits;
  usage: { projects: number; storage: number };
}

export interface Tokens {
  token: string;
  refreshToken: string;
}

export interface SignedIn extends Tokens {
  user: User;
}

/** Arabic and Persian digits, whose code points end in their value, become 0 to 9. */
export function toAsciiDigits(text: string): string {
  return text.replace(/[٠-٩۰-۹]/g, digit => String(digit.charCodeAt(0) % 16));
}

// Text copied from a right-to-left page carries these unseen.
const DIRECTION_MARKS = /[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

export const emailField = z
  .string()
  .overwrite(text => text.replace(DIRECTION_MARKS, ''))
  .trim()
  .toLowerCase()
  .min(1)
  .max(254)
  .pipe(z.email());

const codeField = z
  .string()
  .overwrite(text => toAsciiDigits(text).replace(DIRECTION_MARKS, '').replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, 'Expected six digits');

const passwordField = z.string().max(256).normalize('NFKC');
const newPasswordField = passwordField.min(8);
const localeField = z.enum(LANGUAGES);

export const codeRequestSchema = z.object({ email: emailField, locale: localeField.default('en') });
export const signInSchema = z.object({ email: emailField, password: passwordField.min(1) });
export const resetSchema = z.object({
  email: emailField,
  code: codeField,
  password: newPasswordField,
});
export const signUpSchema = resetSchema.extend({
  displayName: nameField,
  locale: localeField.default('en'),
});
export const refreshSchema = z.object({ refreshToken: z.string().max(256) });
export const profileSchema = z
  .strictObject({ displayName: nameField, locale: localeField, theme: z.enum(THEME_CHOICES) })
  .partial();

export type CodeRequest = z.output<typeof codeRequestSchema>;
export type SignInRequest = z.output<typeof signInSchema>;
export type ResetRequest = z.output<typeof resetSchema>;
export type SignUpRequest = z.output<typeof signUpSchema>;
export type ProfileChange = z.output<typeof profileSchema>;
