import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Confirmation } from '../../components/Confirmation';
import { useLifecycle } from '../../store/app-context';

/** Erases this phone's keys and data after a confirmation. */
export function EraseButton(): ReactElement {
  const lifecycle = useLifecycle();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button variant="danger" label="Erase and start over" onPress={() => setIsConfirming(true)} />
      <Confirmation
        isVisible={isConfirming}
        isDestructive
        title="Erase Alcove’s data on this phone?"
        message="Your keys, messages, files and voice profiles are erased. No one can restore them. You can then sign in with new keys."
        confirmLabel="Erase everything"
        cancelLabel="Keep my data"
        onConfirm={() => void lifecycle.eraseDevice()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
