import moment from 'moment';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

const FORMAT = 'YYYY-MM-DD';
const asText = date => (date ? moment(date).format(FORMAT) : '');

const overlay = {
  ...StyleSheet.absoluteFillObject,
  boxSizing: 'border-box',
  width: '100%',
  height: '100%',
  font: '16px Inter-Regular, sans-serif',
  cursor: 'pointer',
};

// The browser's own field lies over `children`, and shows while it has focus.
const DateField = ({ label, value, onChange, style, children, ...limits }) => {
  const [focused, setFocused] = useState(false);
  const opacity = focused ? 1 : 0;
  return (
    <View style={style}>
      {children}
      <input
        type="date"
        aria-label={label}
        value={asText(value)}
        min={asText(limits.minimumDate)}
        max={asText(limits.maximumDate)}
        onChange={({ target }) =>
          onChange(target.value ? moment(target.value, FORMAT).toDate() : null)
        }
        onClick={({ target }) => target.showPicker()}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={{ ...overlay, opacity }}
      />
    </View>
  );
};

export default DateField;
