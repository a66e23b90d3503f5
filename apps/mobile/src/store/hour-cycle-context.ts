import { createContext, use } from 'react';
import type { HourCycle } from '../components/formatting/dates';

/** The phone's clock setting. It is shared because each read is a blocking native call. */
export const HourCycleContext = createContext<HourCycle>('h23');

export function useHourCycle(): HourCycle {
  return use(HourCycleContext);
}
