import { memo, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../Theme/metrics.js';
import { ConnectionStrip } from '../../Widgets/ConnectionStrip.js';
import { Page } from '../../Widgets/Page.js';
import { SegmentedControl } from '../../Widgets/SegmentedControl.js';
import { HistoryList } from '../History/HistoryList.js';
import { ActiveList } from './ActiveList.js';
import { TasksHeader } from './TasksHeader.js';

const LISTS = { Active: memo(ActiveList), History: memo(HistoryList) };

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: SPACE.m, paddingTop: 12, paddingBottom: SPACE.s },
});

export const TasksScreen = () => {
  const [tab, setTab] = useState('Active');
  // The tab answers the tap at once, and its list follows.
  const List = LISTS[useDeferredValue(tab)];
  return (
    <Page>
      <TasksHeader />
      <ConnectionStrip />
      <View style={styles.tabs}>
        <SegmentedControl
          segments={Object.keys(LISTS)}
          selected={tab}
          onSelect={setTab}
        />
      </View>
      <List />
    </Page>
  );
};
