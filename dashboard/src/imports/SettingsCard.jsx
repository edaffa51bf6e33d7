import { Group } from '@mantine/core';
import { useState } from 'react';
import { AgentSelect } from '../agents/AgentSelect.jsx';
import { dayFault, timeZone, today, withCentury } from '../time.js';
import { Card } from '../widgets/Card.jsx';
import { DayPicker } from '../widgets/DayInput.jsx';
import { Notice } from '../widgets/Notice.jsx';
import { Toggle } from '../widgets/Toggle.jsx';

const NOBODY = { value: 'none', label: 'Leave unassigned' };
const DATE_ORDER_LABELS = {
  dmy: 'Day first: 03/04 is 3 April',
  mdy: 'Month first: 03/04 is March 4',
};

export const DateOrderNotice = ({ dateOrder, onChange }) => (
  <Notice
    tone={dateOrder ? 'primary' : 'warning'}
    title="This file’s dates can be read two ways. Which is right?"
  >
    <Group gap={8} mt={8}>
      {Object.entries(DATE_ORDER_LABELS).map(([order, label]) => (
        <Toggle
          key={order}
          isOn={order === dateOrder}
          onChange={() => onChange({ dateOrder: order })}
        >
          {label}
        </Toggle>
      ))}
    </Group>
  </Notice>
);

export const SettingsCard = ({ options, onChange }) => {
  const [typedDay, setTypedDay] = useState(today);
  const chooseDay = day => {
    setTypedDay(day);
    if (!dayFault(day)) {
      onChange({ date: day && day !== today() ? withCentury(day) : null });
    }
  };
  return (
    <Card title="Where a row does not say">
      <DayPicker
        label="Day"
        value={typedDay}
        error={dayFault(typedDay)}
        onChange={chooseDay}
      />
      <AgentSelect
        first={NOBODY}
        value={options.agentId ?? NOBODY.value}
        onChange={id => onChange({ agentId: id === NOBODY.value ? null : id })}
      />
      <div className="note">Times are read in {timeZone}.</div>
    </Card>
  );
};
