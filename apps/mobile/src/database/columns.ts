import { decode, encode } from '@msgpack/msgpack';
import { customType } from 'drizzle-orm/sqlite-core';

/** A BLOB column. Drizzle's own `blob` needs `Buffer`, which Hermes lacks. */
export const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'blob' });

/** A structured value stored as MessagePack. Give its type with `.$type<T>()`. */
export const messagePack = customType<{ data: unknown; driverData: Uint8Array }>({
  dataType: () => 'blob',
  toDriver: (value) => encode(value, { ignoreUndefined: true }).slice(),
  fromDriver: (value) => decode(value),
});
