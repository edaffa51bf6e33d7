import { FlashList } from '@shopify/flash-list';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { isLost } from '../../../../contract/taskStates.js';
import { useNotices } from '../../Hooks/useSync.js';
import { useToday } from '../../Hooks/useClock.js';
import { useSavedTask } from '../../Hooks/useTasks.js';
import { SPACE } from '../../Theme/metrics.js';
import { ListCell } from '../../Widgets/ListCell.js';
import { PullToRefresh } from '../../Widgets/PullToRefresh.js';
import { SyncBanners } from '../../Widgets/SyncBanners.js';
import { Text } from '../../Widgets/Text.js';
import { useScrollToAlerts } from '../../Widgets/useScrollToAlerts.js';
import { useHistoryTab } from '../History/useHistoryTab.js';
import { StuckWorkBanner } from './StuckWorkBanner.js';
import { TaskCard } from './TaskCard.js';
import { useActiveTab } from './useActiveTab.js';

// A task that arrives at the top must be seen, not scrolled past.
const NO_SCROLL_ANCHORING = { disabled: true };
// Points beyond the screen's edge. Most stops start from the top of the list, so
// it draws a card ahead only once it has been scrolled.
const DRAWN_AHEAD = { atTop: 12, scrolled: 120 };

const styles = StyleSheet.create({
  header: { gap: 12, paddingTop: SPACE.xs },
  gap: { height: 12 },
  lastInHeader: { height: 0 },
});

const Gap = () => <View style={styles.gap} />;

// Reads its own task, so that a live event draws one card and not the list.
const SavedCard = memo(({ taskId, ...card }) => {
  const task = useSavedTask(taskId);
  return task && !isLost(task) && <TaskCard task={task} {...card} />;
});

const renderRow = ({ item: { type, key, ...row }, extraData: today }) =>
  type === 'heading' ? (
    <Text role="heading" aria-level={2} variant="label" color="mutedText">
      {row.title}
    </Text>
  ) : (
    <SavedCard taskId={key} today={today} {...row} />
  );
const keyOf = row => row.key;
const typeOf = row => row.type;

// One list serves both tabs, so a change of tab fills the cards that are already
// drawn. It scrolls to the top for each new `view`.
export const TaskList = memo(({ view }) => {
  const isHistory = view.tab === 'History';
  const activeTab = useActiveTab(view);
  const historyTab = useHistoryTab(isHistory);
  const { header, refresh, ...list } = isHistory ? historyTab : activeTab;
  const scroller = useScrollToAlerts(useNotices().length, view);

  const [scrolledView, setScrolledView] = useState(null);
  const noteScroll = ({ nativeEvent }) =>
    nativeEvent.contentOffset.y > 0 && setScrolledView(view);

  const padding = {
    paddingHorizontal: SPACE.m,
    paddingBottom: useSafeAreaInsets().bottom + SPACE.m,
  };
  return (
    <FlashList
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      keyExtractor={keyOf}
      getItemType={typeOf}
      CellRendererComponent={ListCell}
      renderItem={renderRow}
      extraData={useToday()}
      drawDistance={DRAWN_AHEAD[scrolledView === view ? 'scrolled' : 'atTop']}
      onScroll={noteScroll}
      contentContainerStyle={padding}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      refreshControl={<PullToRefresh refresh={refresh} />}
      ItemSeparatorComponent={Gap}
      ListHeaderComponent={
        <View style={styles.header}>
          <SyncBanners />
          <StuckWorkBanner />
          {header}
          <View style={styles.lastInHeader} />
        </View>
      }
      {...list}
    />
  );
});
