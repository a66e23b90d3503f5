import { z } from 'zod';

const iceServerSchema = z.object({
  urls: z.array(z.string()),
  username: z.string(),
  credential: z.string(),
});
export type IceServer = z.output<typeof iceServerSchema>;

export const iceServerListSchema = z.object({ iceServers: z.array(iceServerSchema) });
