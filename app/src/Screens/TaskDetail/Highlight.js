import { useContext, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../../Theme/metrics.js';
import { themedStyles } from '../../Theme/theme.js';
import { Icon } from '../../Widgets/Icon.js';
import { Row, inRow } from '../../Widgets/Row.js';
import { UPDATED } from '../../Widgets/taskChips.js';
import { Text } from '../../Widgets/Text.js';
import { Highlights } from './useShownEdits.js';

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

const Edited = ({ task, fields, children }) => {
  const styles = useStyles();
  const highlights = useContext(Highlights);
  const view = useRef(null);
  useEffect(() => {
    highlights.set(
      view,
      fields.filter(field => hasChanged(task, [field])),
    );
    return () => highlights.delete(view);
  });
  return (
    <View ref={view} testID={`updated-${fields[0]}`} style={styles.changed}>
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

// Marks its children while the agent has not seen an edit to any of `fields`.
export const Highlight = props =>
  hasChanged(props.task, props.fields) ? <Edited {...props} /> : props.children;
