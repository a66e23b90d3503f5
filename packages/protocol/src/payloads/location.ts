import { z } from 'zod';

const positionSchema = z.object({
  latitude: z.number().min(-90).max(90),
  longitude: z.number().min(-180).max(180),
  accuracyMeters: z.number().min(0),
});

export const locationContentSchema = z.object({
  kind: z.literal('location'),
  position: positionSchema,
});

export const liveLocationContentSchema = z.object({
  kind: z.literal('liveLocation'),
  position: positionSchema,
  durationMs: z.int().positive(),
});
