import type { ReactElement } from 'react';
import { DigitGroups } from '../../components/DigitGroups';
import { OutlinedBox } from '../../components/OutlinedBox';
import { Text } from '../../components/Text';

/** `digits` is undefined while loading. */
export function OwnKeyCode({ digits }: { digits: string | undefined }): ReactElement {
  return (
    <OutlinedBox>
      <Text variant="labelSmall" color="textSecondary">
        This phone’s key code
      </Text>
      {digits !== undefined && <DigitGroups label="Key code" digits={digits} />}
    </OutlinedBox>
  );
}
