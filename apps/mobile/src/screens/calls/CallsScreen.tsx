import Users from 'lucide-react-native/icons/users';
import { useMemo, useState, type ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { TabHeader } from '../../components/Header';
import { Icon } from '../../components/Icon';
import { SettingsRow } from '../../components/Row';
import { RowList } from '../../components/RowList';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { useMainNavigation } from '../../navigation/routes';
import { useServices } from '../../store/account-context';
import { useCurrentTime } from '../../store/use-current-time';
import { useLiveQuery } from '../../store/use-live-query';
import { StatusBanners } from '../status/StatusBanners';
import { CallHistoryRow } from './CallHistoryRow';

const PAGE_SIZE = 50;

export function CallsScreen(): ReactElement {
  const navigation = useMainNavigation();
  const { calls } = useServices();
  const now = useCurrentTime();
  const [entryCount, setEntryCount] = useState(PAGE_SIZE);
  const entries = useLiveQuery(
    useMemo(() => calls.watchHistory(entryCount), [calls, entryCount]),
    { keepPreviousValue: true },
  );

  function loadOlderEntries(): void {
    if (entries?.length === entryCount) setEntryCount(entryCount + PAGE_SIZE);
  }

  return (
    <Screen isScrollable={false} header={<TabHeader title="Calls" />}>
      <StatusBanners />
      <SettingsRow
        leading={<Icon icon={Users} color="accentText" />}
        title="New group call"
        onPress={() => navigation.navigate('NewGroupCall')}
      />
      <RowList
        data={entries}
        keyExtractor={(entry) => String(entry.messageSequence)}
        ListHeaderComponent={<SectionLabel>Recent</SectionLabel>}
        renderItem={({ item: entry }) => (
          <CallHistoryRow
            entry={entry}
            now={now}
            onPress={() => navigation.navigate('Chat', { conversationId: entry.conversation.id })}
          />
        )}
        onEndReached={loadOlderEntries}
        emptyState={
          <EmptyState
            title="No calls yet"
            message="Every call has its own keys. Only the phones in it can hear it."
            action={{
              label: 'Call a contact',
              onPress: () => navigation.navigate('Tabs', { screen: 'Contacts' }),
            }}
          />
        }
      />
    </Screen>
  );
}
