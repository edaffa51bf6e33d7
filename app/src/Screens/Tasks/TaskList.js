import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useNotices } from '../../Hooks/useSync.js';
import { useToday } from '../../Hooks/useClock.js';
import { SPACE } from '../../Theme/metrics.js';
import { PullToRefresh } from '../../Widgets/PullToRefresh.js';
import { SyncBanners } from '../../Widgets/SyncBanners.js';
import { useScrollToAlerts } from '../../Widgets/useScrollToAlerts.js';
import { StuckWorkBanner } from './StuckWorkBanner.js';

// A task that arrives at the top must be seen, not scrolled past.
const NO_SCROLL_ANCHORING = { disabled: true };
// About one card beyond the screen's edge, in points.
const DRAWN_AHEAD = 120;

const styles = StyleSheet.create({
  header: { gap: 12, paddingTop: SPACE.xs },
  gap: { height: 12 },
  lastInHeader: { height: 0 },
});

const Gap = () => <View style={styles.gap} />;

// The list of both tabs. `renderItem` is given today's date as `extraData`. It
// scrolls to the top for each new `view`.
export const TaskList = ({ header, refresh, view, ...list }) => {
  const scroller = useScrollToAlerts(useNotices().length, view);

  const padding = {
    paddingHorizontal: SPACE.m,
    paddingBottom: useSafeAreaInsets().bottom + SPACE.m,
  };
  return (
    <FlashList
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      extraData={useToday()}
      drawDistance={DRAWN_AHEAD}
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
};
