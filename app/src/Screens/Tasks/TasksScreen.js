import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../Theme/metrics.js';
import { ConnectionStrip } from '../../Widgets/ConnectionStrip.js';
import { Page } from '../../Widgets/Page.js';
import { SegmentedControl } from '../../Widgets/SegmentedControl.js';
import { HistoryList } from '../History/HistoryList.js';
import { ActiveList } from './ActiveList.js';
import { TasksHeader } from './TasksHeader.js';

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: SPACE.m, paddingTop: 12, paddingBottom: SPACE.s },
});

export const TasksScreen = () => {
  const [tab, setTab] = useState('Active');
  return (
    <Page>
      <TasksHeader />
      <ConnectionStrip />
      <View style={styles.tabs}>
        <SegmentedControl
          segments={['Active', 'History']}
          selected={tab}
          onSelect={setTab}
        />
      </View>
      {tab === 'Active' ? <ActiveList /> : <HistoryList />}
    </Page>
  );
};
