import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { countOf, MESSAGES } from '../../../../contract/messages.js';
import { useHistory } from '../../Hooks/useHistory.js';
import { SPACE } from '../../Theme/metrics.js';
import { Button } from '../../Widgets/Button.js';
import {
  EmptyState,
  LoadFailed,
  Loading,
  adviceOn,
} from '../../Widgets/EmptyState.js';
import { Text } from '../../Widgets/Text.js';
import { ALL_DAYS, DateRange } from './DateRange.js';

const styles = StyleSheet.create({
  end: { padding: SPACE.m, textAlign: 'center' },
});

const NoRows = ({ history, isFiltered }) => {
  if (!history.isWhole) {
    return history.isLoading ? (
      <Loading label="Loading history" />
    ) : (
      <LoadFailed
        title="History could not be loaded"
        error={history.error}
        onRetry={history.refresh}
      />
    );
  }
  return isFiltered ? (
    <EmptyState
      icon="calendar-outline"
      title="No completed tasks on these days."
      text="Choose other dates, or clear them."
    />
  ) : (
    <EmptyState icon="checkmark-done-outline" title={MESSAGES.noHistory} />
  );
};

const EndOfRows = ({ history }) => {
  const note = text => (
    <Text variant="small" color="mutedText" style={styles.end}>
      {text}
    </Text>
  );
  if (history.isWhole) {
    return note(`${countOf(history.tasks.length, 'task')} in all`);
  }
  if (history.isLoading) {
    return <Loading label="Loading older tasks" />;
  }
  return (
    history.error && (
      <>
        {note(`There may be older tasks. ${adviceOn(history.error)}`)}
        <Button kind="secondary" title="Try again" onPress={history.retry} />
      </>
    )
  );
};

// What the list shows under History.
export const useHistoryTab = isShown => {
  const [range, setRange] = useState(ALL_DAYS);
  const history = useHistory({
    firstDay: range.from,
    lastDay: range.to,
    isShown,
  });
  const { tasks } = history;
  return {
    data: useMemo(
      () => tasks.map(({ id }) => ({ type: 'card', key: id })),
      [tasks],
    ),
    refresh: history.refresh,
    onEndReached: history.loadMore,
    header: <DateRange range={range} onChange={setRange} />,
    ListEmptyComponent: (
      <NoRows history={history} isFiltered={range.from || range.to} />
    ),
    ListFooterComponent:
      tasks.length > 0 ? <EndOfRows history={history} /> : null,
  };
};
