import 'reflect-metadata';
import { constants } from 'node:zlib';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import compression from 'compression';
import { AppModule } from './app.module';
import { openDatabase } from './database/database';
import { bodies } from './http/bodies';
import { RefusalFilter } from './http/refusal.filter';
import { noStore, securityHeaders } from './http/securityHeaders';
import { SteadyExpressAdapter } from './http/steadyExpress.adapter';
import { webApp } from './http/webApp';
import type { ServerOptions } from './options';
import { PostgresIoAdapter } from './realtime/postgresIo.adapter';
import { HOUR } from './time';

/** The default levels take three to five times as long over a large answer, to save a sixth of it at most. */
const QUICKLY = { level: 2, brotli: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } } };

/** Migrates the database and builds the server. The caller listens, and closes it. */
export async function createServer(options: ServerOptions): Promise<NestExpressApplication> {
  const database = await openDatabase(options.databaseUrl);
  const server = await NestFactory.create<NestExpressApplication>(
    AppModule.using(options, database),
    new SteadyExpressAdapter(),
    { bodyParser: false, logger: ['error', 'warn'] },
  );
  server.set('trust proxy', options.trustedProxies ?? 0);
  // Node's five minutes would end a large upload on a slow connection every time.
  server.getHttpServer().requestTimeout = HOUR;
  server.set('etag', false);
  server.use(securityHeaders(options.publicUrl));
  server.use('/api', noStore, compression(QUICKLY), bodies());
  if (options.webAppDir) server.use(webApp(options.webAppDir));
  server.setGlobalPrefix('api');
  server.useGlobalFilters(new RefusalFilter());
  server.useWebSocketAdapter(new PostgresIoAdapter(server, database.$client));
  return server;
}
