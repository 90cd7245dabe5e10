import { z } from 'zod';
import type { Limits, PlanName } from './plans';
import { nameField } from './records/fields';

export const LANGUAGES = [
  'en',
  'ar',
  'es',
  'fr',
  'de',
  'pt',
  'it',
  'tr',
  'hi',
  'ja',
  'zh',
] as const;
export type Language = (typeof LANGUAGES)[number];

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];

export interface User {
  id: string;
  email: string;
  displayName: string;
  /** False for someone who has only ever signed in through a provider. */
  hasPassword: boolean;
  plan: PlanName;
  planEndsAt: number | null;
  trialUsed: boolean;
  storageBytes: number;
  locale: Language;
  /** Until it is, each device shows its own language, and `locale` serves only for mail. */
  localeChosen: boolean;
  theme: ThemeChoice;
  /** Rises with each change of name, language or theme, so that a late answer can be told. */
  profileVersion: number;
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
  .strictObject({
    displayName: nameField,
    locale: localeField,
    localeChosen: z.boolean(),
    theme: z.enum(THEME_CHOICES),
  })
  .partial();

export const passwordProofSchema = signInSchema.pick({ password: true });
export const codeProofSchema = resetSchema.pick({ code: true });
/** Shows that whoever holds a session is the account's owner. */
export const proofSchema = z.union(
  [passwordProofSchema, codeProofSchema],
  'Expected the password, or a mailed code',
);
export const newPasswordSchema = z.object({ newPassword: newPasswordField });
export const passwordChangeSchema = newPasswordSchema.and(proofSchema);

export const attemptRequestSchema = z.object({
  provider: z.string().max(64),
  platform: z.enum(['web', 'phone']),
});
export const providerSignInSchema = z.object({
  ticket: z.string().max(256),
  providerToken: z.string().min(1).max(8192),
  codeVerifier: z.string().min(43).max(128),
  code: codeField.optional(),
  locale: localeField.default('en'),
});

/** What a device needs to send someone to a provider. */
export interface ProviderAttempt {
  /** Known only to this device, and good for one sign-in. */
  ticket: string;
  nonce: string;
  issuer: string;
  authorizationEndpoint: string;
  tokenEndpoint: string;
  clientId: string;
  redirectUrl: string;
  scopes: string[];
}

export type CodeRequest = z.output<typeof codeRequestSchema>;
export type SignInRequest = z.output<typeof signInSchema>;
export type ResetRequest = z.output<typeof resetSchema>;
export type SignUpRequest = z.output<typeof signUpSchema>;
export type ProfileChange = z.output<typeof profileSchema>;
export type Proof = z.output<typeof proofSchema>;
export type PasswordChange = z.output<typeof passwordChangeSchema>;
export type AttemptRequest = z.output<typeof attemptRequestSchema>;
export type SignInPlatform = AttemptRequest['platform'];
export type ProviderSignInRequest = z.output<typeof providerSignInSchema>;

/** The socket event that carries a User to the account's devices, after a change to the profile. */
export const USER_CHANGE = 'user:change';
