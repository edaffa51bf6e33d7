import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../Theme/metrics.js';
import { ConnectionStrip } from '../../Widgets/ConnectionStrip.js';
import { Page } from '../../Widgets/Page.js';
import { Row, inRow } from '../../Widgets/Row.js';
import { SegmentedControl } from '../../Widgets/SegmentedControl.js';
import { ALL_DAYS } from '../History/DateRange.js';
import { HistoryList } from '../History/HistoryList.js';
import { ActiveList } from './ActiveList.js';
import { NewTasksButton } from './NewTasksButton.js';
import { TasksHeader } from './TasksHeader.js';

const TABS = ['Active', 'History'];

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: SPACE.m, paddingVertical: SPACE.s, gap: SPACE.s },
});

export const TasksScreen = ({ route }) => {
  // `reveal` asks the Active list to scroll to its `taskId`, or else to the top.
  const [{ tab, reveal }, setView] = useState({ tab: 'Active' });
  const [range, setRange] = useState(ALL_DAYS);
  const show = taskId => setView({ tab: 'Active', reveal: { taskId } });

  const stopEndedAt = route.params?.stopEndedAt;
  useEffect(() => {
    if (stopEndedAt) {
      show();
    }
  }, [stopEndedAt]);

  return (
    <Page>
      <TasksHeader />
      <ConnectionStrip />
      <Row style={styles.tabs}>
        <View style={inRow.fill}>
          <SegmentedControl
            segments={TABS}
            selected={tab}
            onSelect={chosen => setView({ tab: chosen })}
          />
        </View>
        <NewTasksButton shownId={reveal?.taskId} onShow={show} />
      </Row>
      {tab === 'Active' ? (
        <ActiveList reveal={reveal} />
      ) : (
        <HistoryList range={range} onChangeRange={setRange} />
      )}
    </Page>
  );
};
