import { z } from 'zod';

const deviceOptionsSchema = z.object({
  /** Prefixes the device's browser storage, so each name is a separate phone. */
  name: z.string().default('A'),
  operatingSystem: z.enum(['android', 'ios']).default('android'),
  serverUrl: z.url().default(DEFAULT_SERVER_URL),
});

/** Defined in vite.config.mts. */
declare const DEFAULT_SERVER_URL: string;

/** The query parameters of device.html. */
export type DeviceOptions = z.infer<typeof deviceOptionsSchema>;

export function readDeviceOptions(): DeviceOptions {
  return deviceOptionsSchema.parse(Object.fromEntries(new URLSearchParams(location.search)));
}
