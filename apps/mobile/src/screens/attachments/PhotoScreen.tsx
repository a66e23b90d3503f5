import Download from 'lucide-react-native/icons/download';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import type { MainScreenProps } from '../../navigation/routes';
import { Photo } from './Photo';
import { useFileSaving } from './use-file-export';

export function PhotoScreen({ route }: MainScreenProps<'Photo'>): ReactElement {
  const { blobId, name, aspectRatio } = route.params;
  const [viewport, setViewport] = useState<LayoutRectangle>();
  const { fraction, startExport } = useFileSaving();

  const saveButton = (
    <IconButton
      icon={Download}
      label="Save a copy"
      isDisabled={fraction !== null}
      onPress={() => startExport(blobId, name)}
    />
  );
  return (
    <Screen isScrollable={false} header={<Header title="Photo" actions={saveButton} />}>
      <View style={styles.viewport} onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}>
        {viewport && (
          <ResumableZoom>
            <View style={fitContainer(aspectRatio, viewport)}>
              <Photo isZoomable blobId={blobId} resizeMode="contain" />
            </View>
          </ResumableZoom>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
});
