import { FlashList } from '@shopify/flash-list';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useNotices } from '../../Hooks/useSync.js';
import { useToday } from '../../Hooks/useClock.js';
import { SPACE } from '../../Theme/metrics.js';
import { RefreshPull } from '../../Widgets/RefreshPull.js';
import { SyncBanners } from '../../Widgets/SyncBanners.js';
import { useScrollToAlerts } from '../../Widgets/useScrollToAlerts.js';
import { StuckWorkBanner } from './StuckWorkBanner.js';

// A task that arrives at the top must be seen, not scrolled past.
const FOLLOW_THE_TOP = { disabled: true };
// About one card beyond the screen's edge, in points.
const DRAWN_AHEAD = 120;

const styles = StyleSheet.create({
  header: { gap: 12, paddingTop: SPACE.xs },
  gap: { height: 12 },
  lastInHeader: { height: 0 },
});

const Gap = () => <View style={styles.gap} />;

// The list of both tabs. `renderItem` is given today's date as `extraData`. It
// scrolls to the `taskId` of each new `reveal`, or else to the top.
export const TaskList = ({ header, refresh, reveal, ...list }) => {
  const scroller = useScrollToAlerts(useNotices().length);
  const scrollToRevealed = () => {
    if (reveal?.taskId) {
      const index = list.data.map(list.keyExtractor).indexOf(reveal.taskId);
      const scroll = () =>
        scroller.current?.scrollToIndex({ index, viewPosition: 0.5 });
      // The first try can fall short, as the rows on the way were not yet measured.
      scroll().then(scroll);
    } else if (reveal) {
      scroller.current.scrollToTop();
    }
  };
  const onReveal = useEffectEvent(scrollToRevealed);
  useEffect(() => onReveal(), [reveal]);

  const padding = {
    paddingHorizontal: SPACE.m,
    paddingBottom: useSafeAreaInsets().bottom + SPACE.m,
  };
  return (
    <FlashList
      ref={scroller}
      onLoad={scrollToRevealed}
      keyboardShouldPersistTaps="handled"
      extraData={useToday()}
      drawDistance={DRAWN_AHEAD}
      contentContainerStyle={padding}
      maintainVisibleContentPosition={FOLLOW_THE_TOP}
      refreshControl={<RefreshPull refresh={refresh} />}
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
};
