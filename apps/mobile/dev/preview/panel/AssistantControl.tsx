import { useState, type ReactElement } from 'react';
import type { SystemControls } from '../system-controls';

export function AssistantControl({ controls }: { controls: SystemControls }): ReactElement {
  const [name, setName] = useState('');
  const query = `?name=${encodeURIComponent(name)}`;
  return (
    <details>
      <summary>Voice assistant</summary>
      <div className="row">
        <input
          aria-label="Spoken name"
          placeholder="Spoken name"
          value={name}
          onChange={(event) => setName(event.target.value)}
        />
        <button onClick={() => controls.openLink(`alcove://call${query}`)}>Call</button>
        <button onClick={() => controls.openLink(`alcove://share-location${query}`)}>
          Share location
        </button>
      </div>
    </details>
  );
}
