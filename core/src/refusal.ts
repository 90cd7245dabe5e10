import type { z } from 'zod';
import type { LimitName } from './plans';

/** Every error that the API gives, with its HTTP status. The app translates the code. */
export const REFUSAL_STATUS = {
  invalid: 400,
  invalid_canvas: 400,
  empty_file: 400,
  wrong_code: 400,
  receipt_refused: 400,
  wrong_credentials: 401,
  provider_refused: 401,
  unauthorized: 401,
  limit_reached: 402,
  owner_only: 403,
  wrong_password: 403,
  proof_needed: 403,
  no_address: 403,
  not_found: 404,
  deleted: 404,
  no_account: 404,
  already_exists: 409,
  already_member: 409,
  sealed: 409,
  changed: 409,
  email_taken: 409,
  receipt_taken: 409,
  trial_unavailable: 409,
  too_large: 413,
  key_reused: 422,
  rate_limited: 429,
  server_error: 500,
  mail_unavailable: 503,
  provider_unavailable: 503,
} as const;

export type RefusalCode = keyof typeof REFUSAL_STATUS;

export interface RefusalBody {
  code: RefusalCode;
  message: string;
  limit?: LimitName;
  /** Values for the translated message, such as a count or a line number. */
  details?: Record<string, string | number>;
}

export class Refusal extends Error {
  readonly body: RefusalBody;

  constructor(
    code: RefusalCode,
    message: string,
    extra: Pick<RefusalBody, 'limit' | 'details'> = {},
  ) {
    super(message);
    this.name = 'Refusal';
    this.body = { code, message, ...extra };
  }

  get code(): RefusalCode {
    return this.body.code;
  }

  get status(): number {
    return REFUSAL_STATUS[this.code];
  }
}

export function parseOrRefuse<T>(schema: z.ZodType<T>, input: unknown): T {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const problems = result.error.issues
    .slice(0, 3)
    .map(({ path, message }) => (path.length ? `${path.join('.')}: ${message}` : message));
  throw new Refusal('invalid', problems.join('; ').slice(0, 500));
}
