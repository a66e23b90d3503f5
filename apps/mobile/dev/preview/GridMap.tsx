import type { ReactElement } from 'react';
import type { LocationMapProps } from '../../src/platform/location-map';

/** Stands in for the Google map: a marker on a grid. It loads nothing. */
export function GridMap({ position, markerColor }: LocationMapProps): ReactElement {
  return (
    <svg
      role="img"
      aria-label={`Map at ${position.latitude}, ${position.longitude}`}
      style={{ position: 'absolute', width: '100%', height: '100%', font: '13px sans-serif' }}
    >
      <pattern id="grid" width="48" height="48" patternUnits="userSpaceOnUse">
        <path d="M48 0H0V48" fill="none" stroke="#8884" />
      </pattern>
      <rect width="100%" height="100%" fill="url(#grid)" />
      <circle cx="50%" cy="50%" r="8" fill={markerColor} />
      <text x="50%" y="50%" dy="36" textAnchor="middle" fill="gray">
        On a phone, Google Maps draws here.
      </text>
    </svg>
  );
}
