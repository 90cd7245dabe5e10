import { Logger, type INestApplication } from '@nestjs/common';
import { IoAdapter } from '@nestjs/platform-socket.io';
import { createAdapter } from '@socket.io/postgres-adapter';
import type { Pool } from 'pg';
import type { Server, ServerOptions } from 'socket.io';

/** Carries events between server processes through PostgreSQL. */
export class PostgresIoAdapter extends IoAdapter {
  constructor(
    application: INestApplication,
    private readonly pool: Pool,
  ) {
    super(application);
  }

  override createIOServer(port: number, options?: ServerOptions): Server {
    const adapter = createAdapter(this.pool, {
      // NOTIFY refuses 8,000 bytes, which the adapter's own threshold lets through.
      payloadThreshold: 7_000,
      errorHandler: error => Logger.warn(error.message, 'Realtime'),
    });
    return super.createIOServer(port, {
      ...options,
      adapter,
      serveClient: false,
      maxHttpBufferSize: 16_000,
    }) as Server;
  }

  /** Nest closes the HTTP server, but would leave the adapter holding the pool open. */
  override async close(server: Server): Promise<void> {
    server.engine.close();
    await server.sockets.adapter.close();
  }
}
