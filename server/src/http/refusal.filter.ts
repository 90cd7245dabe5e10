import { Refusal } from '@corkloom/core';
import {
  Catch,
  HttpException,
  Logger,
  type ArgumentsHost,
  type ExceptionFilter,
} from '@nestjs/common';
import { DrizzleQueryError } from 'drizzle-orm';
import type { Response } from 'express';

function statusOf(error: unknown): number {
  if (error instanceof HttpException) return error.getStatus();
  // Express's body parser marks its errors in this way.
  return error instanceof Error && 'status' in error ? Number(error.status) : 500;
}

export function toRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  const status = statusOf(error);
  if (status === 404) return new Refusal('not_found', 'There is no such route.');
  if (status === 413) return new Refusal('too_large', 'The request is too large.');
  if (status < 500) return new Refusal('invalid', (error as Error).message);
  // A failed query's own message lists its parameters, which are people's words.
  Logger.error(error instanceof DrizzleQueryError ? error.cause : error, 'Request');
  return new Refusal('server_error', 'Something went wrong on the server. Try again.');
}

@Catch()
export class RefusalFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    const { status, body } = toRefusal(error);
    const response = host.switchToHttp().getResponse<Response>();
    if (body.code === 'rate_limited') response.set('Retry-After', String(body.details?.seconds));
    response.status(status).json(body);
  }
}
