import Mic from 'lucide-react-native/icons/mic';
import { useState, type ReactElement } from 'react';
import { Confirmation } from '../../components/Confirmation';
import { IconButton } from '../../components/IconButton';
import { isPermissionGranted } from '../../platform/permissions';
import { useServices } from '../../store/account-context';
import { useAdapters } from '../../store/app-context';
import { useAsyncAction } from '../../store/use-async-action';

export function RecordButton({ conversationId }: { conversationId: string }): ReactElement {
  const { permissions } = useAdapters();
  const { voiceRecorder } = useServices();
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);

  const [recordVoiceNote] = useAsyncAction(async () => {
    const status = await permissions.requestPermission('microphone');
    if (isPermissionGranted(status)) await voiceRecorder.recordVoiceNote(conversationId);
    else setIsPermissionDenied(true);
  });
  const [openSettings] = useAsyncAction(() => {
    setIsPermissionDenied(false);
    return permissions.openSettings();
  });

  return (
    <>
      <IconButton
        icon={Mic}
        label="Record voice note"
        color="accentText"
        onPress={recordVoiceNote}
      />
      <Confirmation
        isVisible={isPermissionDenied}
        title="Allow the microphone"
        message="Alcove needs the microphone to record a voice note. You can allow it in your phone’s settings."
        confirmLabel="Open Settings"
        cancelLabel="Not now"
        onConfirm={openSettings}
        onCancel={() => setIsPermissionDenied(false)}
      />
    </>
  );
}
