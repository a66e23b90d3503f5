import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { EmptyState } from '../../components/EmptyState';
import { formatDate, formatTime } from '../../components/formatting/dates';
import { Header } from '../../components/Header';
import { NoticeCard } from '../../components/NoticeCard';
import { SettingsRow } from '../../components/Row';
import { RowList } from '../../components/RowList';
import { Screen } from '../../components/Screen';
import { useLifecycle } from '../../store/app-context';
import { useHourCycle } from '../../store/hour-cycle-context';
import { CopyDiagnosticsButton } from './CopyDiagnosticsButton';

const PRIVACY_MESSAGE =
  'This log has no messages, names or numbers in it. It leaves this phone only if you copy it.';

export function DiagnosticsScreen(): ReactElement {
  const hourCycle = useHourCycle();
  const { entries } = useStore(useLifecycle().diagnostics.store);
  return (
    <Screen
      isScrollable={false}
      header={<Header title="Diagnostics" />}
      footer={entries.length > 0 && <CopyDiagnosticsButton />}
    >
      <RowList
        data={[...entries].reverse()}
        ListHeaderComponent={<NoticeCard message={PRIVACY_MESSAGE} />}
        renderItem={({ item: { time, level, text } }) => (
          <SettingsRow
            title={text}
            titleColor={level === 'error' ? 'danger' : 'textPrimary'}
            subtitle={`${formatDate(time)}, ${formatTime(time, hourCycle)}`}
          />
        )}
        emptyState={<EmptyState title="Nothing to report" message={PRIVACY_MESSAGE} />}
      />
    </Screen>
  );
}
