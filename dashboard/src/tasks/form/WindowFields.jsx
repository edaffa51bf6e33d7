import { Checkbox } from '@mantine/core';
import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { formatWindow, isPast, timeZone } from '../../time.js';
import { DayInput, DayPicker } from '../../widgets/DayInput.jsx';
import { TaskField } from './TaskField.jsx';
import { windowOf } from './windowValues.js';

export const WindowFields = () => {
  const { setValue } = useFormContext();
  const [day, from, until, lastDay] = useWatch({
    name: ['day', 'from', 'until', 'lastDay'],
  });
  const [wantsLastDay, setWantsLastDay] = useState(Boolean(lastDay));
  const hasLastDay = wantsLastDay || Boolean(lastDay);
  const window = windowOf({ day, from, until, lastDay });
  return (
    <>
      <TaskField as={DayPicker} name="day" label="Day" />
      <div className="time-fields">
        <TaskField type="time" name="from" label="From" />
        <TaskField type="time" name="until" label="Until" />
        <div className="note">
          <b>{formatWindow(window)}.</b> Times are optional, and in this
          browser’s zone, {timeZone}.
          {isPast(window) && (
            <div className="warning-text" role="status">
              This window is in the past
            </div>
          )}
        </div>
      </div>
      <Checkbox
        size="sm"
        label="Ends on a later day"
        checked={hasLastDay}
        onChange={({ target }) => {
          setWantsLastDay(target.checked);
          setValue('lastDay', '');
        }}
      />
      {hasLastDay && (
        <TaskField as={DayInput} name="lastDay" label="Last day" />
      )}
    </>
  );
};
