import { discoveryKeys } from '../../../src/database/schema/bluetooth';
import { linkClients } from '../../bluetooth/nearby';
import { deliverText } from '../../harness/chat';
import type { ScenarioContext } from '../scenario';

const NEARBY_TEXT = 'This text only crosses the room';

export async function runScenario({
  sender,
  recipient,
  addSecret,
}: ScenarioContext): Promise<void> {
  addSecret('nearbyText', NEARBY_TEXT);

  await linkClients(sender, recipient);
  await deliverText(sender, recipient, NEARBY_TEXT);

  for (const { lifecycle, services } of [sender, recipient]) {
    const rows = await services.database.runQuery((reader) => reader.select().from(discoveryKeys));
    // One phone's first half is the other phone's second half.
    for (const { key } of rows) addSecret('discoveryKey', key.subarray(0, 32));
    await lifecycle.settings.updateSettings({
      transportMode: 'internetOnly',
      bluetoothConsent: false,
    });
  }
}
