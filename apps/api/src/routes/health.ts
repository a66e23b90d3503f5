import { sql } from 'drizzle-orm';
import type { Services } from '../services';
import type { HttpServer } from './http-server';

export function registerHealthRoute(server: HttpServer, { database }: Services<'database'>): void {
  server.get('/health', {
    config: { access: 'public' },
    logLevel: 'warn',
    async handler() {
      await database.execute(sql`select 1`);
      return { status: 'ok' };
    },
  });
}
