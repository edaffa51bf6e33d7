import { useEffect } from 'react';
import { useHasMoreTasksThan, useNewCount } from '../../Hooks/useTaskRows.js';
import { PILL, TARGET } from '../../Theme/metrics.js';
import { themedStyles } from '../../Theme/theme.js';
import { HEADER_TEXT } from '../../Widgets/Header.js';
import { Text } from '../../Widgets/Text.js';
import { Touchable, pressedState } from '../../Widgets/Touchable.js';

const useStyles = themedStyles(palette => ({
  pill: {
    justifyContent: 'center',
    minHeight: TARGET,
    // Large text wraps here, which leaves the tabs their room.
    maxWidth: 76,
    paddingHorizontal: 10,
    borderRadius: PILL,
    backgroundColor: palette.successTint,
    borderWidth: 1,
    borderColor: palette.success,
  },
  on: { backgroundColor: palette.success },
  count: { textAlign: 'center' },
}));

// Counts the unopened tasks, and switches the list to only those.
export const NewTasksButton = ({ isOn, onChange }) => {
  const styles = useStyles();
  const count = useNewCount();
  const isShown = useHasMoreTasksThan(1) && count > 0;
  useEffect(() => {
    if (isOn && !isShown) {
      onChange(false);
    }
  });

  return (
    isShown && (
      <Touchable
        {...pressedState(isOn)}
        accessibilityHint="Lists only the tasks that you have not opened"
        onPress={() => onChange(!isOn)}
        style={[styles.pill, isOn && styles.on]}
      >
        <Text
          variant="label"
          color={isOn ? 'successTint' : 'success'}
          {...HEADER_TEXT}
          numberOfLines={2}
          style={styles.count}
        >
          {`${count} new`}
        </Text>
      </Touchable>
    )
  );
};
