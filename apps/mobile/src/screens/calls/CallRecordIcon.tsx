import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import PhoneMissed from 'lucide-react-native/icons/phone-missed';
import PhoneOutgoing from 'lucide-react-native/icons/phone-outgoing';
import type { ReactElement } from 'react';
import { Icon } from '../../components/Icon';
import type { CallRecord } from '../../database/schema/calls';
import { isMissedCall } from '../../features/calls/call-records';

const DIRECTION_ICONS = {
  incoming: { icon: PhoneIncoming, label: 'Incoming' },
  outgoing: { icon: PhoneOutgoing, label: 'Outgoing' },
};

export function CallRecordIcon({ record }: { record: CallRecord }): ReactElement {
  if (isMissedCall(record)) return <Icon icon={PhoneMissed} size="small" color="danger" />;
  return <Icon {...DIRECTION_ICONS[record.direction]} size="small" color="textSecondary" />;
}
