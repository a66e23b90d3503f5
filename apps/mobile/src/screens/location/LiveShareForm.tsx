import { HOUR_MS, MAX_LIVE_LOCATION_DURATION_MS, MINUTE_MS } from '@alcove/protocol';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { formatCount } from '../../components/formatting/quantities';
import { SectionLabel } from '../../components/SectionLabel';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';

const DURATIONS_MS = [15 * MINUTE_MS, HOUR_MS, 8 * HOUR_MS, MAX_LIVE_LOCATION_DURATION_MS];

function formatShareDuration(durationMs: number): string {
  return durationMs < HOUR_MS
    ? `${durationMs / MINUTE_MS} min`
    : formatCount(durationMs / HOUR_MS, 'hour');
}

interface LiveShareFormProps {
  isDisabled: boolean;
  onSubmit: (durationMs: number) => void;
}

export function LiveShareForm({ isDisabled, onSubmit }: LiveShareFormProps): ReactElement {
  const [durationMs, setDurationMs] = useState(HOUR_MS);
  return (
    <>
      <SectionLabel hasMargin={false}>Share live</SectionLabel>
      <SegmentedControl
        label="Duration"
        options={DURATIONS_MS.map((value) => ({ value, label: formatShareDuration(value) }))}
        value={durationMs}
        onChange={setDurationMs}
      />
      <Text variant="bodySmall" color="textSecondary">
        Updates every 30 seconds. You can stop at any time.
      </Text>
      <Button
        label={`Share live for ${formatShareDuration(durationMs)}`}
        isDisabled={isDisabled}
        onPress={() => onSubmit(durationMs)}
      />
    </>
  );
}
