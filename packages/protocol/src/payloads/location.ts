import { z } from 'zod';
import { randomIdSchema } from '../ids';
import { HOUR_MS, SECOND_MS } from '../limits';

export const MAX_LIVE_LOCATION_DURATION_MS = 24 * HOUR_MS;
export const LIVE_LOCATION_UPDATE_INTERVAL_MS = 30 * SECOND_MS;

const positionSchema = z.object({
  latitude: z.number().min(-90).max(90),
  longitude: z.number().min(-180).max(180),
  accuracyMeters: z.number().min(0),
});
export type Position = z.infer<typeof positionSchema>;

export const locationContentSchema = z.object({
  kind: z.literal('location'),
  position: positionSchema,
});

/**
 * Starts a live share, whose id is this message's id. A message can stay queued long after the
 * share has ended, so only the short-lived updates carry a position.
 */
export const liveLocationContentSchema = z.object({
  kind: z.literal('liveLocation'),
  durationMs: z.int().positive().max(MAX_LIVE_LOCATION_DURATION_MS),
});

const liveLocationUpdateSchema = z.object({
  kind: z.literal('liveLocationUpdate'),
  shareId: randomIdSchema,
  /** The number of whole update intervals since the share started. */
  updateIndex: z.int().min(0),
  position: positionSchema,
});

const liveLocationStopSchema = z.object({
  kind: z.literal('liveLocationStop'),
  shareId: randomIdSchema,
});

export const locationPayloadSchema = z.discriminatedUnion('kind', [
  liveLocationUpdateSchema,
  liveLocationStopSchema,
]);
