import { createServer, IncomingMessage, ServerResponse } from 'node:http';
import { ExpressAdapter } from '@nestjs/platform-express';
import type { Express } from 'express';

/**
 * Express swaps the prototype of each request and response, which gives every one a shape that V8
 * has to learn and later collect. Here they are made with their prototypes, and the swap is idle.
 */
export class SteadyExpressAdapter extends ExpressAdapter {
  override initHttpServer(): void {
    const express = this.getInstance<Express>();
    class Request extends IncomingMessage {}
    class Response<To extends IncomingMessage> extends ServerResponse<To> {}
    Object.setPrototypeOf(Request.prototype, express.request);
    Object.setPrototypeOf(Response.prototype, express.response);
    Object.assign(express, { request: Request.prototype, response: Response.prototype });
    this.setHttpServer(
      createServer({ IncomingMessage: Request, ServerResponse: Response }, express),
    );
  }

  /** A request that is still arriving does not hold up a shutdown. */
  override async close(): Promise<void> {
    const closed = super.close();
    this.getHttpServer().closeAllConnections();
    await closed;
  }
}
