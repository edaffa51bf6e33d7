import { View } from 'react-native';
import { RADIUS, SPACE } from '../../Theme/metrics.js';
import { themedStyles } from '../../Theme/theme.js';
import { Icon } from '../../Widgets/Icon.js';
import { Row, inRow } from '../../Widgets/Row.js';
import { UPDATED } from '../../Widgets/taskChips.js';
import { Text } from '../../Widgets/Text.js';

const useStyles = themedStyles(palette => ({
  changed: {
    gap: SPACE.xs,
    marginHorizontal: -SPACE.s,
    padding: SPACE.s,
    borderRadius: RADIUS,
    backgroundColor: palette.warningTint,
  },
  label: { gap: SPACE.xs },
}));

export const hasChanged = (task, fields) =>
  fields.some(field => task.changedFields.includes(field));

// Marks its children while the agent has not seen an edit to any of `fields`.
export const Highlight = ({ task, fields, children }) => {
  const styles = useStyles();
  if (!hasChanged(task, fields)) {
    return children;
  }
  return (
    <View testID={`updated-${fields[0]}`} style={styles.changed}>
      <Row style={styles.label}>
        <Icon name={UPDATED.icon} color={UPDATED.tone} size={14} />
        <Text variant="tag" color={UPDATED.tone} style={inRow.fill}>
          {UPDATED.label}
        </Text>
      </Row>
      {children}
    </View>
  );
};
