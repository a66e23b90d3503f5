import { use, useMemo, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { MainScreenProps } from '../../navigation/routes';
import { useServices } from '../../store/account-context';
import { useAdapters } from '../../store/app-context';
import { useHourCycle } from '../../store/hour-cycle-context';
import { useCurrentTime } from '../../store/use-current-time';
import { useLiveQuery } from '../../store/use-live-query';
import { createStylesHook, spacing, ThemeContext, useColors } from '../../theme';
import {
  describeLastUpdate,
  describeLiveStatus,
  formatAccuracy,
  formatCoordinates,
  SHARE_REFRESH_INTERVAL_MS,
} from './location-text';
import { useCopyCoordinates } from './use-copy-coordinates';

export function LocationMapScreen({ route }: MainScreenProps<'LocationMap'>): ReactElement {
  const { messageSequence, senderName } = route.params;
  const styles = useStyles();
  const colors = useColors();
  const colorScheme = use(ThemeContext) === 'light' ? 'light' : 'dark';
  const { LocationMap } = useAdapters();
  const { location } = useServices();
  const liveLocation = useLiveQuery(
    useMemo(() => location.watchLiveLocation(messageSequence), [location, messageSequence]),
  );
  const now = useCurrentTime(SHARE_REFRESH_INTERVAL_MS);
  const hourCycle = useHourCycle();
  const position = liveLocation?.position ?? route.params.position;
  const copyCoordinates = useCopyCoordinates(position);

  return (
    <Screen
      isScrollable={false}
      header={<Header title={senderName} />}
      footer={<Button variant="secondary" label="Copy coordinates" onPress={copyCoordinates} />}
    >
      <View style={styles.map}>
        {LocationMap && (
          <LocationMap position={position} markerColor={colors.accent} colorScheme={colorScheme} />
        )}
      </View>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.panel}
        contentContainerStyle={styles.details}
      >
        {liveLocation && (
          <Text variant="labelSmall" color="accentText">
            {describeLiveStatus(liveLocation, now)}
          </Text>
        )}
        <Text variant="titleMedium">{formatCoordinates(position)}</Text>
        <Text variant="bodySmall" color="textSecondary">
          {formatAccuracy(position)}
          {liveLocation && ` · ${describeLastUpdate(liveLocation, hourCycle)}`}
        </Text>
        <Text variant="bodySmall" color="textSecondary">
          Google sees which area this map shows.
        </Text>
      </ScrollView>
    </Screen>
  );
}

const useStyles = createStylesHook((colors) => ({
  map: { flex: 1, backgroundColor: colors.surface },
  // Large text scrolls, so that it cannot displace the map.
  panel: { flexGrow: 0, maxHeight: '50%' },
  details: { gap: spacing.xs, padding: spacing.lg, paddingBottom: spacing.sm },
}));
