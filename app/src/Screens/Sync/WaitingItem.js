import { LinearProgress } from '@rneui/themed';
import { StyleSheet, View } from 'react-native';
import { describeItem, useUploadPercent } from '../../Hooks/useSync.js';
import { PILL, SPACE } from '../../Theme/metrics.js';
import { usePalette } from '../../Theme/theme.js';
import { Card } from '../../Widgets/Card.js';
import { Chip } from '../../Widgets/Chip.js';
import { IconDisc } from '../../Widgets/IconDisc.js';
import { Row, inRow } from '../../Widgets/Row.js';
import { PENDING } from '../../Widgets/taskChips.js';
import { Text } from '../../Widgets/Text.js';
import { formatTime } from '../../Widgets/wording.js';

const styles = StyleSheet.create({
  card: { padding: 12, gap: SPACE.s },
  progress: { borderRadius: PILL },
});

export const WaitingItem = ({ item }) => {
  const palette = usePalette();
  const percent = useUploadPercent(item.id);
  const { title, label, icon } = describeItem(item);
  return (
    <Card style={styles.card}>
      <Row>
        <IconDisc icon={icon} size={40} />
        <Row wrap style={inRow.fill}>
          <View style={inRow.share}>
            <Text variant="strong">{label}</Text>
            <Text variant="small" color="mutedText">
              {[item.reference, formatTime(item.createdAt)]
                .filter(Boolean)
                .join(' · ')}
            </Text>
          </View>
          <View>
            {percent === null ? (
              <Chip {...PENDING} />
            ) : (
              <Chip tone="primary" icon="arrow-up" label={`${percent}%`} />
            )}
          </View>
        </Row>
      </Row>
      {percent !== null && (
        <LinearProgress
          aria-label={`Uploading: ${title}`}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          variant="determinate"
          animation={false}
          value={percent / 100}
          color={palette.primary}
          trackColor={palette.primaryTint}
          style={styles.progress}
        />
      )}
      {item.delay && (
        <Text variant="small" color="warning">
          {item.delay}
        </Text>
      )}
    </Card>
  );
};
