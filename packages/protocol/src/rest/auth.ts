import { z } from 'zod';
import { accountIdSchema, sessionTokenSchema } from '../ids';
import { oneTimeCodeSchema } from '../one-time-code';
import { phoneE164Schema } from '../phone-number';

export const codeRequestSchema = z.object({ phone: phoneE164Schema });

export const verifyRequestSchema = z.object({ phone: phoneE164Schema, code: oneTimeCodeSchema });

export const credentialsSchema = z.object({
  accountId: accountIdSchema,
  sessionToken: sessionTokenSchema,
});
export type Credentials = z.output<typeof credentialsSchema>;
