import type { IncomingMessage } from 'node:http';
import { CAPS } from '@corkloom/core';
import type { RawBodyRequest } from '@nestjs/common';
import { json, raw, Router } from 'express';

function keepBytes(
  request: RawBodyRequest<IncomingMessage>,
  _response: unknown,
  bytes: Buffer,
): void {
  request.rawBody = bytes;
}

/** Reads the API's bodies. Uploads are left to their route, which streams them. */
export function bodies(): Router {
  const options = { limit: CAPS.bodyBytes, verify: keepBytes };
  return Router()
    .use('/auth', json({ limit: '16kb' }))
    .use('/projects/:id/jsoncanvas', raw({ ...options, type: () => true }))
    .use(json(options));
}
