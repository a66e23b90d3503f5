import type { Position } from '@alcove/protocol';
import type { ComponentType } from 'react';

export interface LocationMapProps {
  position: Position;
  markerColor: string;
  colorScheme: 'light' | 'dark';
}

/** A map that fills its parent. Mounting it tells the map's provider which area is shown. */
export type LocationMap = ComponentType<LocationMapProps>;
