import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import type { DiagnosticEntry } from '../../diagnostics/diagnostics';
import { useAdapters, useLifecycle } from '../../store/app-context';

export function CopyDiagnosticsButton(): ReactElement {
  const { clipboard } = useAdapters();
  const { entries } = useStore(useLifecycle().diagnostics.store);
  const [copiedEntries, setCopiedEntries] = useState<DiagnosticEntry[] | null>(null);

  function copyEntries(): void {
    clipboard.copyText(entries.map(formatEntry).join('\n'));
    setCopiedEntries(entries);
  }

  return (
    <Button
      variant="secondary"
      label={copiedEntries === entries ? 'Copied' : 'Copy diagnostics'}
      onPress={copyEntries}
    />
  );
}

function formatEntry({ time, level, text }: DiagnosticEntry): string {
  return `${new Date(time).toISOString()} ${level} ${text}`;
}
