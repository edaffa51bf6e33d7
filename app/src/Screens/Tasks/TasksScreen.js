import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../Theme/metrics.js';
import { ConnectionStrip } from '../../Widgets/ConnectionStrip.js';
import { Page } from '../../Widgets/Page.js';
import { Row, inRow } from '../../Widgets/Row.js';
import { SegmentedControl } from '../../Widgets/SegmentedControl.js';
import { NewTasksButton } from './NewTasksButton.js';
import { TaskList } from './TaskList.js';
import { TasksHeader } from './TasksHeader.js';

const TABS = ['Active', 'History'];

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: SPACE.m, paddingVertical: SPACE.s, gap: SPACE.s },
});

export const TasksScreen = ({ route }) => {
  const [view, setView] = useState({ tab: 'Active' });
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
      <TaskList view={view} />
    </Page>
  );
};
