import {
  createParamDecorator,
  SetMetadata,
  type CustomDecorator,
  type ExecutionContext,
  type RawBodyRequest,
} from '@nestjs/common';
import type { Request } from 'express';

export interface Caller {
  userId: string;
  sessionId: string;
}

export type CallerRequest = RawBodyRequest<Request> & { caller: Caller };

export const IS_PUBLIC = Symbol('isPublic');

/** Opens a route to people who are not signed in. Every other route needs a token. */
export function Public(): CustomDecorator<symbol> {
  return SetMetadata(IS_PUBLIC, true);
}

export const CurrentCaller = createParamDecorator(
  (_data: unknown, context: ExecutionContext): Caller =>
    context.switchToHttp().getRequest<CallerRequest>().caller,
);
