import { productionSettingsSchema, readSettings } from '../config';
import { runEntryPoint } from '../setup-error';
import { createOrganizationCommand } from './commands';

const settingsSchema = productionSettingsSchema.pick({
  DATABASE_URL: true,
  PHONE_HASH_SECRET: true,
});

const command = createOrganizationCommand({
  readSettings: () => readSettings(settingsSchema, '.env'),
  printResult: console.log,
  printNotice: console.error,
});
await runEntryPoint(() => command.parseAsync());
