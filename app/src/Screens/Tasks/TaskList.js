import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useNotices } from '../../Hooks/useSync.js';
import { useToday } from '../../Hooks/useToday.js';
import { SPACE } from '../../Theme/metrics.js';
import { RefreshPull } from '../../Widgets/RefreshPull.js';
import { SyncBanners } from '../../Widgets/SyncBanners.js';
import { useScrollToAlerts } from '../../Widgets/useScrollToAlerts.js';

// A task that arrives at the top must be seen, not scrolled past.
const FOLLOW_THE_TOP = { disabled: true };

const styles = StyleSheet.create({
  header: { gap: 12, paddingTop: SPACE.xs },
  gap: { height: 12 },
  lastInHeader: { height: 0 },
});

const Gap = () => <View style={styles.gap} />;

// The list of both tabs. `renderItem` is given today's date as `extraData`.
export const TaskList = ({ header, refresh, ...list }) => {
  const padding = {
    paddingHorizontal: SPACE.m,
    paddingBottom: useSafeAreaInsets().bottom + SPACE.m,
  };
  return (
    <FlashList
      ref={useScrollToAlerts(useNotices().length)}
      extraData={useToday()}
      contentContainerStyle={padding}
      maintainVisibleContentPosition={FOLLOW_THE_TOP}
      refreshControl={<RefreshPull refresh={refresh} />}
      ItemSeparatorComponent={Gap}
      ListHeaderComponent={
        <View style={styles.header}>
          <SyncBanners />
          {header}
          <View style={styles.lastInHeader} />
        </View>
      }
      {...list}
    />
  );
};
