import { useState } from 'react';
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
  const [view, setView] = useState({ tab: 'Active' });
  const [range, setRange] = useState(ALL_DAYS);
  const showActive = onlyNew => setView({ tab: 'Active', onlyNew });

  // Each stop ends at the top of the Active list, where the next one is.
  const stopEndedAt = route.params?.stopEndedAt;
  const [handledEnd, setHandledEnd] = useState(stopEndedAt);
  if (stopEndedAt !== handledEnd) {
    setHandledEnd(stopEndedAt);
    showActive(false);
  }

  return (
    <Page>
      <TasksHeader />
      <ConnectionStrip />
      <Row style={styles.tabs}>
        <View style={inRow.fill}>
          <SegmentedControl
            segments={TABS}
            selected={view.tab}
            onSelect={tab => setView({ tab })}
          />
        </View>
        <NewTasksButton isOn={Boolean(view.onlyNew)} onChange={showActive} />
      </Row>
      {view.tab === 'Active' ? (
        <ActiveList view={view} />
      ) : (
        <HistoryList range={range} onChangeRange={setRange} />
      )}
    </Page>
  );
};
