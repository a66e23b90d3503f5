import { z } from 'zod';
import { productionSettingsSchema, readSettings } from '../src/config';

const { DATABASE_URL, PHONE_HASH_SECRET, HOST, PORT } = productionSettingsSchema.shape;

const devSettingsSchema = z.object({
  DATABASE_URL: DATABASE_URL.default('postgres://postgres@127.0.0.1:5432/alcove_dev'),
  PHONE_HASH_SECRET: PHONE_HASH_SECRET.default('development-only-phone-hash-secret'),
  HOST,
  PORT,
});

export function readDevSettings(): z.output<typeof devSettingsSchema> {
  return readSettings(devSettingsSchema, new URL('../../../.env', import.meta.url));
}
