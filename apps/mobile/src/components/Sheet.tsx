import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook, opacities, spacing, TRANSITION_DURATION_MS } from '../theme';
import { Heading } from './Heading';
import { SheetHandle } from './SheetHandle';
import { useBackHandler } from './use-back-handler';

const ANIMATION_CONFIG = { duration: TRANSITION_DURATION_MS };

interface SheetProps {
  title: string;
  /** Called when the user dismisses the sheet. The owner then stops rendering it. */
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet that opens when it mounts and closes when it unmounts. */
export function Sheet(props: SheetProps): ReactElement {
  const { onClose } = props;
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  // React clears `modalRef` at unmount, and leaves this one set.
  const presentedModalRef = useRef<BottomSheetModal>(null);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
    presentedModalRef.current = modalRef.current;
  }, []);

  useBackHandler(onClose);

  function handleChange(index: number): void {
    // The library ignores an unmount that precedes the opening animation, and opens the sheet.
    if (index >= 0 && modalRef.current === null) {
      presentedModalRef.current?.dismiss();
    }
  }

  function handleDismiss(): void {
    // The library also reports the end of the closing animation that follows an unmount, by which
    // time `onClose` could close the owner's next sheet.
    if (modalRef.current !== null) {
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      // An accessible container would hide its children from VoiceOver.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      animationConfigs={ANIMATION_CONFIG}
      topInset={insets.top}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onChange={handleChange}
      onDismiss={handleDismiss}
    >
      <SheetContent {...props} />
    </BottomSheetModal>
  );
}

function SheetContent({ title, onClose, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <BottomSheetScrollView>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        <Heading variant="titleLarge">{title}</Heading>
        {children}
      </View>
    </BottomSheetScrollView>
  );
}

function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      accessibilityLabel="Close"
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={opacities.scrim}
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

const useStyles = createStylesHook((colors) => ({
  background: { backgroundColor: colors.background, pointerEvents: 'none' },
  content: { gap: spacing.md, paddingHorizontal: spacing.xxl },
}));
