import { NativeSelect } from '@mantine/core';
import { useState } from 'react';
import { STATUS_LABELS } from '../../../../contract/taskStates.js';
import { AgentSelect } from '../../agents/AgentSelect.jsx';
import { DayInput, NEAR_DAYS } from '../../widgets/DayInput.jsx';
import { SearchField } from '../../widgets/SearchField.jsx';
import { Toggle } from '../../widgets/Toggle.jsx';
import { useUrlFilters } from '../../widgets/useUrlFilters.js';

const optionsOf = labels =>
  Object.entries(labels).map(([value, label]) => ({ value, label }));

const STATUSES = { '': 'Any status', active: 'Active', ...STATUS_LABELS };
const DATES = { created: 'Created', due: 'Due', completed: 'Completed' };
const FLAGS = { overdue: 'Overdue', toCheck: 'To check' };
const UNASSIGNED = { value: 'none', label: 'Unassigned' };

const QuickFilters = ({ filters, setFilters, children }) => {
  // With no day, the order by day due would put the oldest task ever first.
  const showDay = day =>
    setFilters({ by: day && (filters.by ?? 'due'), from: day, to: day });
  return (
    <div className="quick-filters">
      <SearchField
        aria-label="Search"
        placeholder="Reference, name, phone, address"
        value={filters.q ?? ''}
        onSearch={q => setFilters({ q })}
      />
      {Object.entries(NEAR_DAYS).map(([label, day]) => (
        <Toggle
          key={label}
          isOn={filters.from === day() && filters.to === day()}
          onChange={isOn => showDay(isOn && day())}
        >
          {label}
        </Toggle>
      ))}
      {Object.entries(FLAGS).map(([name, label]) => (
        <Toggle
          key={name}
          isOn={name in filters}
          onChange={isOn => setFilters({ [name]: isOn })}
        >
          {label}
        </Toggle>
      ))}
      {children}
    </div>
  );
};

export const TaskFilters = () => {
  const { filters, setFilter, setFilters } = useUrlFilters();
  // Only a narrow screen folds them away.
  const [showsMore, setShowsMore] = useState(false);
  const hiddenCount = ['status', 'agentId', 'from', 'to'].filter(
    name => name in filters,
  ).length;
  const by = Object.hasOwn(DATES, filters.by) ? filters.by : 'created';
  return (
    <search className="task-filters">
      <QuickFilters filters={filters} setFilters={setFilters}>
        <Toggle isOn={showsMore} onChange={setShowsMore}>
          More filters{hiddenCount > 0 && ` (${hiddenCount} on)`}
        </Toggle>
      </QuickFilters>
      <div className="more-filters" data-folded={!showsMore}>
        <NativeSelect
          label="Status"
          data={optionsOf(STATUSES)}
          value={filters.status ?? ''}
          onChange={({ target }) => setFilter('status', target.value)}
        />
        <AgentSelect
          placeholder="Any agent"
          clearable
          withDisabled
          first={UNASSIGNED}
          value={filters.agentId ?? null}
          onChange={agentId => setFilter('agentId', agentId)}
        />
        <NativeSelect
          label="By date"
          data={optionsOf(DATES)}
          value={by}
          onChange={({ target }) => setFilter('by', target.value)}
        />
        <DayInput
          label={`${DATES[by]} from`}
          value={filters.from ?? ''}
          onChange={day => setFilter('from', day)}
        />
        <DayInput
          label={`${DATES[by]} to`}
          error={filters.to < filters.from && 'Is before the first day'}
          value={filters.to ?? ''}
          onChange={day => setFilter('to', day)}
        />
      </div>
    </search>
  );
};
