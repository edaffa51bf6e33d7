import { Button, CloseButton } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { CircleCheck } from 'lucide-react';
import { useState } from 'react';
import { LIMITS } from '../../../../contract/limits.js';
import { fetchMatchingTasks } from '../../api/tasks.js';
import { SmallButton } from '../../widgets/SmallButton.jsx';
import { useChangeDialog } from '../change/useChangeDialog.jsx';

const ACTIONS = [
  { kind: 'assign', label: 'Assign' },
  { kind: 'unassign', label: 'Unassign', variant: 'default' },
  { kind: 'move', label: 'Move to a day', variant: 'default' },
  {
    kind: 'cancel',
    label: 'Cancel tasks',
    variant: 'outline',
    color: 'danger',
  },
];

const SelectAllMatching = ({ query, selection }) => {
  const { mutate, data, error, isPending } = useMutation({
    mutationFn: () => fetchMatchingTasks(query, LIMITS.tasksPerBulkChange),
  });
  const select = ({ tasks }) => {
    selection.clear();
    selection.tick(tasks, true);
  };
  if (data?.tasks.every(selection.has)) {
    return (
      <span className={data.hasMore ? 'warning-text' : 'note'}>
        {data.hasMore
          ? 'More match, but this is the most for one change'
          : 'All that match'}
      </span>
    );
  }
  return (
    <>
      <SmallButton
        disabled={isPending}
        onClick={() => mutate(undefined, { onSuccess: select })}
      >
        Select all that match
      </SmallButton>
      {error && (
        <span className="danger-text" role="alert">
          {error.message}
        </span>
      )}
    </>
  );
};

// What can be done to the ticked tasks, and then how it went.
export const SelectionBar = ({ query, selection, hasOtherPages }) => {
  const [summary, setSummary] = useState(null);
  const { dialog, open } = useChangeDialog(outcome => {
    selection.clear();
    setSummary(outcome);
  });
  const count = selection.tasks.length;
  if (count > 0 && summary) {
    setSummary(null);
  }
  return (
    <>
      {count > 0 && (
        <section className="card selection-bar" aria-label="Selected tasks">
          <CloseButton
            size={44}
            aria-label="Clear the selection"
            onClick={selection.clear}
          />
          <b role="status">{count} selected</b>
          {hasOtherPages && (
            <SelectAllMatching query={query} selection={selection} />
          )}
          <div className="selection-actions">
            {ACTIONS.map(({ kind, label, ...look }) => (
              <Button
                key={kind}
                onClick={() => open(kind, selection.tasks)}
                {...look}
              >
                {label}
              </Button>
            ))}
          </div>
        </section>
      )}
      {summary && (
        <div className="card selection-bar is-done">
          <CircleCheck size={20} />
          <b role="status">{summary}</b>
          <CloseButton
            size={44}
            aria-label="Dismiss"
            onClick={() => setSummary(null)}
          />
        </div>
      )}
      {dialog}
    </>
  );
};
