import { INITIAL_POSITION } from '../../../dev/fakes/fake-geolocation-service';
import {
  grantLocationPermission,
  MOVED_POSITION,
  startLiveShare,
  waitForStop,
} from '../../location/live-share';
import type { ScenarioContext } from '../scenario';

export async function runScenario({
  sender,
  recipient,
  addSecret,
}: ScenarioContext): Promise<void> {
  const positions = [INITIAL_POSITION, MOVED_POSITION];
  for (const coordinate of positions.flatMap(({ latitude, longitude }) => [latitude, longitude])) {
    // MessagePack and SQLite both store a number as a big-endian double.
    const bytes = Buffer.alloc(8);
    bytes.writeDoubleBE(coordinate);
    addSecret(`coordinate ${coordinate} as a double`, bytes);
    addSecret(`coordinate ${coordinate} as text`, String(coordinate));
  }

  grantLocationPermission(sender.adapters);
  await sender.services.location.sendLocation(recipient.accountId, MOVED_POSITION);
  await startLiveShare(sender, recipient);
  await sender.services.location.stopLiveShares();
  await waitForStop(recipient, sender.accountId);
}
