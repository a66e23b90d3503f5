import { useMemo, useState, type ReactElement } from 'react';
import { Confirmation } from '../../components/Confirmation';
import { isolateText } from '../../components/formatting/names';
import { SettingsRow } from '../../components/Row';
import { TextLink } from '../../components/TextLink';
import type { Contact } from '../../features/contacts/contact-queries';
import { useServices } from '../../store/account-context';
import { useAsyncAction } from '../../store/use-async-action';
import { useLiveQuery } from '../../store/use-live-query';

export function VoiceProfileRow({ contact }: { contact: Contact }): ReactElement {
  const { accountId, displayName } = contact;
  const { voiceVerification } = useServices();
  const hasProfile = useLiveQuery(
    useMemo(() => voiceVerification.watchHasProfile(accountId), [voiceVerification, accountId]),
  );
  const [isConfirming, setIsConfirming] = useState(false);
  const [resetProfile] = useAsyncAction(() => {
    setIsConfirming(false);
    return voiceVerification.resetProfile(accountId);
  });

  return (
    <>
      <SettingsRow
        title="Voice profile"
        subtitle={
          hasProfile
            ? 'Learned, and kept on this phone only'
            : 'Not learned yet. This phone learns it in a call.'
        }
        trailing={hasProfile && <TextLink label="Reset" onPress={() => setIsConfirming(true)} />}
      />
      <Confirmation
        isVisible={isConfirming}
        isDestructive
        title="Reset this voice profile?"
        message={`This phone forgets ${isolateText(displayName)}’s voice, and learns whichever voice it hears in your next call with them.`}
        confirmLabel="Reset profile"
        onConfirm={resetProfile}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
