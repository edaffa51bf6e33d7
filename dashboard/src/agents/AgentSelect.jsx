import { Select } from '@mantine/core';
import { useState } from 'react';
import { useAgents } from '../api/agents.js';
import { countOf } from '../words.js';
import { isOnline, searchAgents } from './agentState.js';

const SHOWN_PER_GROUP = 15;
const GROUPS = {
  Online: isOnline,
  Offline: agent => agent.active && !isOnline(agent),
  Disabled: agent => !agent.active,
};

const asGiven = ({ options }) => options;

const Option = ({ option: { label, agent } }) => (
  <div style={{ minWidth: 0 }}>
    <bdi>{label}</bdi>
    {agent && (
      <div className="note">
        {agent.loginId} · {countOf(agent.activeTasks, 'active task')}
      </div>
    )}
  </div>
);

// Picks an agent, Online ones first. `first` is an option to put above them.
export const AgentSelect = ({ value, first, withDisabled, ...select }) => {
  const { data: agents = [] } = useAgents();
  const [search, setSearch] = useState('');
  const chosen = agents.find(agent => agent.id === value);
  const typed = [chosen?.name, first?.label].includes(search) ? '' : search;
  const matches = searchAgents(agents, typed);

  const groups = Object.entries(GROUPS).map(([group, belongs]) => {
    const members = matches.filter(
      agent => belongs(agent) && (agent.active || withDisabled),
    );
    const shown = new Set(members.slice(0, SHOWN_PER_GROUP));
    if (chosen && !typed && belongs(chosen)) {
      shown.add(chosen);
    }
    const hidden = members.length - shown.size;
    return {
      group: hidden > 0 ? `${group} (type to find ${hidden} more)` : group,
      items: [...shown].map(agent => ({
        value: agent.id,
        label: agent.name,
        agent,
      })),
    };
  });

  return (
    <Select
      label="Agent"
      searchable
      selectFirstOptionOnChange={typed !== ''}
      allowDeselect={false}
      value={value}
      data={first && !typed ? [first, ...groups] : groups}
      filter={asGiven}
      searchValue={search}
      onSearchChange={setSearch}
      onFocus={({ target }) => target.select()}
      renderOption={Option}
      maxDropdownHeight={320}
      nothingFoundMessage="No agent matches"
      clearButtonProps={{ 'aria-label': 'Clear the agent' }}
      {...select}
    />
  );
};
