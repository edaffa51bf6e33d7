import { Select } from '@mantine/core';
import { useState } from 'react';
import { countOf } from '../../../contract/messages.js';
import { useAgents } from '../api/agents.js';
import { isOnline, searchAgents } from './agentState.js';

const SHOWN_PER_GROUP = 15;
const GROUPS = {
  Online: isOnline,
  Offline: agent => agent.active && !isOnline(agent),
  Disabled: agent => !agent.active,
};

const optionOf = agent => ({ value: agent.id, label: agent.name, agent });

const groupsOf = agents =>
  Object.entries(GROUPS).map(([group, belongs]) => {
    const members = agents.filter(belongs);
    const hasMore = members.length > SHOWN_PER_GROUP;
    return {
      // No count: a new heading rebuilds its options, and a click on one is lost.
      group: hasMore ? `${group} (type to find more)` : group,
      items: members.slice(0, SHOWN_PER_GROUP).map(optionOf),
    };
  });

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
  const [typed, setTyped] = useState('');
  const groups = groupsOf(
    searchAgents(agents, typed).filter(agent => agent.active || withDisabled),
  );
  // The chosen agent's name must be known even when they are not among these.
  const offered = groups.flatMap(({ items }) => items.map(item => item.value));
  const known = agents.filter(({ id }) => id === value || offered.includes(id));

  return (
    <Select
      label="Agent"
      searchable
      selectFirstOptionOnChange={typed !== ''}
      allowDeselect={false}
      value={value}
      data={[first, ...known.map(optionOf)]}
      filter={() => (typed ? groups : [first, ...groups])}
      onInput={({ target }) => setTyped(target.value)}
      onDropdownClose={() => setTyped('')}
      onFocus={({ target }) => target.select()}
      renderOption={Option}
      maxDropdownHeight={320}
      comboboxProps={{ shadow: 'md', keepMounted: false }}
      nothingFoundMessage="No agent matches"
      clearButtonProps={{ 'aria-label': 'Clear the agent' }}
      {...select}
    />
  );
};
