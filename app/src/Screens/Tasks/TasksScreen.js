import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useActiveTaskIds } from '../../Hooks/useTasks.js';
import { SPACE } from '../../Theme/metrics.js';
import { Page } from '../../Widgets/Page.js';
import { SegmentedControl } from '../../Widgets/SegmentedControl.js';
import { HistoryList } from '../History/HistoryList.js';
import { ActiveList } from './ActiveList.js';
import { TasksHeader } from './TasksHeader.js';

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: SPACE.m, paddingTop: 12, paddingBottom: SPACE.s },
});

const Tabs = props => (
  <View style={styles.tabs}>
    <SegmentedControl
      segments={[
        { label: 'Active', count: useActiveTaskIds().length },
        { label: 'History' },
      ]}
      {...props}
    />
  </View>
);

export const TasksScreen = () => {
  const [tab, setTab] = useState('Active');
  return (
    <Page>
      <TasksHeader />
      <Tabs selected={tab} onSelect={setTab} />
      {tab === 'Active' ? <ActiveList /> : <HistoryList />}
    </Page>
  );
};
