import { memo } from 'react';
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
import { TaskCard } from '../Tasks/TaskCard.js';
import { TaskList } from '../Tasks/TaskList.js';
import { DateRange } from './DateRange.js';

const styles = StyleSheet.create({
  end: { padding: SPACE.m, textAlign: 'center' },
});

const renderCard = ({ item, extraData }) => (
  <TaskCard task={item} today={extraData} />
);
const keyOf = task => task.id;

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

export const HistoryList = memo(({ range, onChangeRange }) => {
  const history = useHistory({ firstDay: range.from, lastDay: range.to });
  return (
    <TaskList
      data={history.tasks}
      keyExtractor={keyOf}
      renderItem={renderCard}
      refresh={history.refresh}
      onEndReached={history.loadMore}
      header={<DateRange range={range} onChange={onChangeRange} />}
      ListEmptyComponent={
        <NoRows history={history} isFiltered={range.from || range.to} />
      }
      ListFooterComponent={
        history.tasks.length > 0 ? <EndOfRows history={history} /> : null
      }
    />
  );
});
