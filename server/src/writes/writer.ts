import { parseOrRefuse } from '@corkloom/core';
import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import { z } from 'zod';
import type { CallerRequest } from '../auth/caller';
import { digest } from '../digest';

/** Who is writing, and how to know the request if it comes again. */
export interface Writer {
  userId: string;
  idempotency?: { key: string; fingerprint: string };
}

const headersSchema = z.object({ 'idempotency-key': z.string().min(1).max(200).optional() });

export const CurrentWriter = createParamDecorator(
  (_data: unknown, context: ExecutionContext): Writer => {
    const request = context.switchToHttp().getRequest<CallerRequest>();
    const { userId } = request.caller;
    const key = parseOrRefuse(headersSchema, request.headers)['idempotency-key'];
    if (!key) return { userId };
    return {
      userId,
      idempotency: {
        key,
        fingerprint: digest(`${request.method} ${request.path} ${digest(request.rawBody ?? '')}`),
      },
    };
  },
);
