import { View } from 'react-native';
import DateField from '../../Device/DateField';
import { RADIUS, SPACE, TARGET } from '../../Theme/metrics.js';
import { themedStyles } from '../../Theme/theme.js';
import { IconButton } from '../../Widgets/Button.js';
import { Icon } from '../../Widgets/Icon.js';
import { Text } from '../../Widgets/Text.js';
import { formatDate } from '../../Widgets/wording.js';

export const ALL_DAYS = { from: null, to: null };

const useStyles = themedStyles(palette => ({
  range: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  day: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    minHeight: TARGET,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  set: { borderColor: palette.primary },
  words: { flex: 1 },
  clear: { marginHorizontal: -SPACE.s },
}));

const Day = ({ label, value, ...field }) => {
  const styles = useStyles();
  return (
    <DateField
      label={label}
      value={value}
      style={[styles.day, value && styles.set]}
      {...field}
    >
      <View style={styles.words}>
        <Text variant="tag" color="mutedText">
          {label}
        </Text>
        <Text variant="label" color={value ? 'primary' : 'text'}>
          {value ? formatDate(value) : 'Any day'}
        </Text>
      </View>
      {!value && <Icon name="calendar-outline" color="mutedText" size={18} />}
    </DateField>
  );
};

// Both days are the agent's own, and both are included.
export const DateRange = ({ range, onChange }) => {
  const styles = useStyles();
  const today = new Date();
  return (
    <View style={styles.range}>
      <Day
        label="From"
        value={range.from}
        maximumDate={range.to ?? today}
        onChange={from => onChange({ ...range, from })}
      />
      <Day
        label="To"
        value={range.to}
        minimumDate={range.from}
        maximumDate={today}
        onChange={to => onChange({ ...range, to })}
      />
      {(range.from || range.to) && (
        <IconButton
          icon="close-circle"
          color="mutedText"
          label="Clear dates"
          onPress={() => onChange(ALL_DAYS)}
          style={styles.clear}
        />
      )}
    </View>
  );
};
