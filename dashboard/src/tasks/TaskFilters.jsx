import './taskFilters.css';
import { NativeSelect, TextInput } from '@mantine/core';
import { STATUS_LABELS } from '../../../contract/taskStates.js';
import { AgentSelect } from '../agents/AgentSelect.jsx';
import { SearchField } from '../widgets/SearchField.jsx';

const STATUSES = Object.entries({
  '': 'Any status',
  active: 'Active',
  ...STATUS_LABELS,
}).map(([value, label]) => ({ value, label }));
const UNASSIGNED = { value: 'none', label: 'Unassigned' };
const LAST_DAY = '9998-12-31';

export const TaskFilters = ({ filters, setFilter }) => {
  const bind = name => ({
    value: filters[name] ?? '',
    onChange: ({ target }) => setFilter(name, target.value),
  });
  return (
    <search className="task-filters">
      <SearchField
        label="Search"
        placeholder="Reference, name, phone or address"
        value={filters.q ?? ''}
        onSearch={q => setFilter('q', q)}
      />
      <NativeSelect label="Status" data={STATUSES} {...bind('status')} />
      <AgentSelect
        placeholder="Any agent"
        clearable
        withDisabled
        first={UNASSIGNED}
        value={filters.agentId ?? null}
        onChange={agentId => setFilter('agentId', agentId)}
      />
      <TextInput
        type="date"
        label="Created from"
        max={LAST_DAY}
        {...bind('from')}
      />
      <TextInput
        type="date"
        label="Created to"
        max={LAST_DAY}
        error={filters.to < filters.from && 'Is before the first day'}
        {...bind('to')}
      />
    </search>
  );
};
