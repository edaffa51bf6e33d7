import { Combobox, Input, TextInput, useCombobox } from '@mantine/core';
import { useState } from 'react';
import { countOf } from '../../../contract/messages.js';
import { searchable } from '../../../contract/plainText.js';
import { useAgents } from '../api/agents.js';
import { formatDuration } from '../time.js';
import { useNow } from '../widgets/useNow.js';
import { isOnline, isQuiet, searchAgents } from './agentState.js';

const SHOWN_PER_GROUP = 15;
const GROUPS = {
  Online: isOnline,
  Offline: agent => agent.active && !isOnline(agent),
  Disabled: agent => !agent.active,
};

const Quiet = ({ agent, now }) => (
  <span className="warning-text">
    Quiet for {formatDuration(now - new Date(agent.lastSeenAt))}
  </span>
);

const AgentGroup = ({ name, agents, chosenId, now }) =>
  agents.length > 0 && (
    <Combobox.Group
      label={
        agents.length > SHOWN_PER_GROUP ? `${name} (type to find more)` : name
      }
    >
      {agents.slice(0, SHOWN_PER_GROUP).map(agent => (
        <Combobox.Option
          key={agent.id}
          value={agent.id}
          active={agent.id === chosenId}
        >
          <bdi>{agent.name}</bdi>
          <div className="note">
            {agent.loginId} · {countOf(agent.activeTasks, 'active task')}
            {isQuiet(agent, now) && (
              <div>
                <Quiet agent={agent} now={now} />
              </div>
            )}
          </div>
        </Combobox.Option>
      ))}
    </Combobox.Group>
  );

// "Van 1" names Van 1, though it also finds Van 10.
const namedBy = (typed, agents) =>
  agents.filter(({ name, loginId }) =>
    [name, loginId].map(searchable).includes(searchable(typed)),
  );

/**
 * Picks an agent, Online ones first. `first` is a {value, label} above them.
 * A whole name that is typed and left picks that agent, as Enter or Tab does
 * the only match. Other text is undone or, given `onUnmatched`, reported.
 */
export const AgentSelect = ({
  value,
  first,
  withDisabled,
  clearable,
  onChange,
  onUnmatched,
  ...input
}) => {
  const { data: agents = [] } = useAgents();
  const now = useNow();
  const [typed, setTyped] = useState(null);
  const combobox = useCombobox({
    onDropdownClose: () => combobox.resetSelectedOption(),
  });
  const chosen = agents.find(agent => agent.id === value);
  const matches = searchAgents(agents, typed ?? '').filter(
    agent => agent.active || withDisabled,
  );

  const pick = next => {
    setTyped(null);
    combobox.closeDropdown();
    onChange(next);
  };
  const pickTyped = (partMatches = []) => {
    combobox.closeDropdown();
    const named = namedBy(typed, matches);
    const best = named.length > 0 ? named : partMatches;
    if (['', searchable(first.label)].includes(searchable(typed))) {
      pick(clearable && !typed ? null : first.value);
    } else if (best.length === 1) {
      pick(best[0].id);
    } else if (onUnmatched) {
      onUnmatched();
    } else {
      setTyped(null);
    }
  };
  const pickOnKey = event => {
    if (typed === null || combobox.getSelectedOptionIndex() >= 0) {
      return;
    }
    if (event.key === 'Enter') {
      event.preventDefault();
    }
    if (['Enter', 'Tab'].includes(event.key)) {
      pickTyped(matches);
    }
  };
  const canClear = clearable && value;

  return (
    <Combobox store={combobox} onOptionSubmit={pick}>
      <Combobox.Target withExpandedAttribute>
        <TextInput
          label="Agent"
          value={
            typed ?? (value === first.value ? first.label : chosen?.name) ?? ''
          }
          onChange={({ target }) => {
            setTyped(target.value);
            combobox.openDropdown();
            combobox.resetSelectedOption();
          }}
          onClick={() => combobox.openDropdown()}
          onFocus={({ target }) => target.select()}
          onBlur={() =>
            typed === null ? combobox.closeDropdown() : pickTyped()
          }
          onKeyDown={pickOnKey}
          rightSectionPointerEvents={canClear ? 'auto' : 'none'}
          rightSection={
            canClear ? (
              <Input.ClearButton
                aria-label="Clear the agent"
                onClick={() => pick(null)}
              />
            ) : (
              <Combobox.Chevron />
            )
          }
          {...input}
        />
      </Combobox.Target>
      <Combobox.Dropdown onMouseDown={event => event.preventDefault()}>
        <Combobox.Options aria-label="Agents">
          {!typed && (
            <Combobox.Option value={first.value}>{first.label}</Combobox.Option>
          )}
          {Object.entries(GROUPS).map(([name, belongs]) => (
            <AgentGroup
              key={name}
              name={name}
              agents={matches.filter(belongs)}
              chosenId={value}
              now={now}
            />
          ))}
          {typed && matches.length === 0 && (
            <Combobox.Empty>No agent matches</Combobox.Empty>
          )}
        </Combobox.Options>
      </Combobox.Dropdown>
    </Combobox>
  );
};
