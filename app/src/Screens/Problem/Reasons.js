import { memo } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { View } from 'react-native';
import { PROBLEM_LABELS } from '../../../../contract/taskStates.js';
import { RADIUS, SPACE } from '../../Theme/metrics.js';
import { themedStyles } from '../../Theme/theme.js';
import { FieldError } from '../../Widgets/Field.js';
import { Icon } from '../../Widgets/Icon.js';
import { iconOfProblem } from '../../Widgets/taskChips.js';
import { Text } from '../../Widgets/Text.js';
import { Touchable, pressedState } from '../../Widgets/Touchable.js';

const useStyles = themedStyles(palette => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
  // Two to a line, until large text needs the whole of one.
  reason: {
    flexGrow: 1,
    minWidth: '48%',
    maxWidth: '100%',
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACE.s,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  chosen: { borderColor: palette.primary, backgroundColor: palette.primary },
  label: { textAlign: 'center' },
}));

export const ReasonError = ({ control }) => {
  const { reason } = useFormState({ control }).errors;
  return reason && <FieldError text={reason.message} />;
};

export const Reasons = memo(({ control }) => {
  const styles = useStyles();
  const { field } = useController({ control, name: 'reason' });
  return (
    <View role="group" aria-label="What went wrong?" style={styles.grid}>
      {Object.entries(PROBLEM_LABELS).map(([reason, label]) => {
        const isChosen = reason === field.value;
        return (
          <Touchable
            key={reason}
            label={label}
            {...pressedState(isChosen)}
            onPress={() => field.onChange(reason)}
            style={[styles.reason, isChosen && styles.chosen]}
          >
            <Icon
              name={isChosen ? 'checkmark-circle' : iconOfProblem({ reason })}
              color={isChosen ? 'onPrimary' : 'primary'}
              size={24}
            />
            <Text
              variant="strong"
              color={isChosen ? 'onPrimary' : 'text'}
              style={styles.label}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
});
