import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { countOf } from '../../../../contract/messages.js';
import { useLastSyncAt, useWaitingCount } from '../../Hooks/useSync.js';
import { useRefresh } from '../../Hooks/useTasks.js';
import { SPACE } from '../../Theme/metrics.js';
import { Button } from '../../Widgets/Button.js';
import { ConnectionStrip } from '../../Widgets/ConnectionStrip.js';
import { EmptyState } from '../../Widgets/EmptyState.js';
import { Header } from '../../Widgets/Header.js';
import { ListCell } from '../../Widgets/ListCell.js';
import { Page, PageFooter } from '../../Widgets/Page.js';
import { SyncBanners } from '../../Widgets/SyncBanners.js';
import { Text } from '../../Widgets/Text.js';
import { attempt } from '../../Widgets/Toast.js';
import { formatTime } from '../../Widgets/wording.js';
import { UnsentRow, useUnsentRows } from './UnsentWork.js';

const styles = StyleSheet.create({
  list: { padding: SPACE.m },
  summary: { gap: 12, paddingBottom: 12 },
  item: { paddingBottom: SPACE.s },
  lastSync: { textAlign: 'center' },
});

const renderItem = ({ item }) => (
  <View style={styles.item}>
    <UnsentRow row={item} />
  </View>
);

export const SyncScreen = () => {
  const count = useWaitingCount();
  const lastSyncAt = useLastSyncAt();
  const { refresh, isRefreshing } = useRefresh();

  return (
    <Page>
      <Header title="Sync" />
      <ConnectionStrip />
      <FlashList
        tabIndex={0}
        data={useUnsentRows()}
        keyExtractor={item => item.id}
        CellRendererComponent={ListCell}
        renderItem={renderItem}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={styles.summary}>
            <SyncBanners />
            {count > 0 && (
              <View>
                <Text role="heading" aria-level={2} variant="heading">
                  {countOf(count, 'change')} waiting
                </Text>
                <Text variant="small" color="mutedText">
                  Saved on this phone until the server has confirmed each one.
                </Text>
              </View>
            )}
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon="cloud-done-outline"
            tone="success"
            title="Everything is sent"
            text="Nothing is waiting on this phone."
          />
        }
      />
      <PageFooter>
        <Text variant="small" color="mutedText" style={styles.lastSync}>
          {lastSyncAt
            ? `Last synced ${formatTime(lastSyncAt)}`
            : 'Not synced yet'}
        </Text>
        <Button
          title="Sync now"
          icon="sync"
          busy={isRefreshing}
          onPress={() => attempt(refresh({ throwOnError: true }))}
        />
      </PageFooter>
    </Page>
  );
};
