import { TextInput } from '@mantine/core';
import { today, tomorrow, withCentury } from '../time.js';
import { Toggle } from './Toggle.jsx';

const LAST_DAY = '9998-12-31';

export const NEAR_DAYS = { Today: today, Tomorrow: tomorrow };

// `onChange` gets the day as YYYY-MM-DD, or '' for none.
export const DayInput = ({ onChange, ...input }) => (
  <TextInput
    {...input}
    type="date"
    max={LAST_DAY}
    onChange={({ target }) => onChange(target.value)}
    onBlur={({ target: { value } }) =>
      withCentury(value) !== value && onChange(withCentury(value))
    }
  />
);

export const DayPicker = input => (
  <div className="day-picker">
    <DayInput {...input} />
    {Object.entries(NEAR_DAYS).map(([label, day]) => (
      <Toggle
        key={label}
        isOn={input.value === day()}
        onChange={isOn => input.onChange(isOn ? day() : '')}
      >
        {label}
      </Toggle>
    ))}
  </div>
);
