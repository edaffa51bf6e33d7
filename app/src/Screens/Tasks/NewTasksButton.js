import { useHasMoreTasksThan, useNewTaskIds } from '../../Hooks/useTaskRows.js';
import { PILL, TARGET } from '../../Theme/metrics.js';
import { themedStyles } from '../../Theme/theme.js';
import { HEADER_TEXT } from '../../Widgets/Header.js';
import { Text } from '../../Widgets/Text.js';
import { Touchable } from '../../Widgets/Touchable.js';

const useStyles = themedStyles(palette => ({
  pill: {
    justifyContent: 'center',
    minHeight: TARGET,
    paddingHorizontal: 14,
    borderRadius: PILL,
    backgroundColor: palette.successTint,
    borderWidth: 1,
    borderColor: palette.success,
  },
}));

// Counts the unopened tasks. Each tap shows the next, from the latest to arrive.
export const NewTasksButton = ({ shownId, onShow }) => {
  const styles = useStyles();
  const ids = useNewTaskIds();
  return (
    useHasMoreTasksThan(1) &&
    ids.length > 0 && (
      <Touchable
        accessibilityHint="Shows a task that you have not opened"
        onPress={() => onShow(ids[(ids.indexOf(shownId) + 1) % ids.length])}
        style={styles.pill}
      >
        <Text variant="label" color="success" {...HEADER_TEXT}>
          {`${ids.length} new`}
        </Text>
      </Touchable>
    )
  );
};
