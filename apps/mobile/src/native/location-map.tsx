import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import type * as ReactNativeMaps from 'react-native-maps';
import type { LocationMap } from '../platform/location-map';

type MapsLibrary = Pick<typeof ReactNativeMaps, 'default' | 'Circle' | 'Marker'>;

const INITIAL_CAMERA = { zoom: 16, heading: 0, pitch: 0 };

/** Returns null without `apiKey`, because mounting a Google map without one crashes the app. */
export function createLocationMap(
  library: MapsLibrary,
  apiKey: string | undefined,
): LocationMap | null {
  if (!apiKey) return null;
  const { default: MapView, Circle, Marker } = library;

  return function GoogleLocationMap({ position, markerColor, colorScheme }) {
    const { latitude, longitude, accuracyMeters } = position;
    const center = { latitude, longitude };
    const mapRef = useRef<ReactNativeMaps.default>(null);
    const [isMapReady, setIsMapReady] = useState(false);

    useEffect(() => {
      if (!isMapReady) return;
      // Android resets each camera field that is left out, so the user's zoom is read first.
      void mapRef.current?.getCamera().then((camera) => {
        mapRef.current?.animateCamera({ ...camera, center: { latitude, longitude } });
      });
    }, [isMapReady, latitude, longitude]);

    return (
      <MapView
        ref={mapRef}
        provider="google"
        initialCamera={{ ...INITIAL_CAMERA, center }}
        userInterfaceStyle={colorScheme}
        // The toolbar would hand the exact position to the Google Maps app.
        toolbarEnabled={false}
        onMapReady={() => setIsMapReady(true)}
        style={StyleSheet.absoluteFill}
      >
        <Circle
          center={center}
          radius={accuracyMeters}
          strokeColor={markerColor}
          fillColor="transparent"
        />
        <Marker coordinate={center} pinColor={markerColor} />
      </MapView>
    );
  };
}
