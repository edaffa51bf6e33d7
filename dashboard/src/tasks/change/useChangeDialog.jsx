import { useCallback, useState } from 'react';
import { AcceptDialog } from './AcceptDialog.jsx';
import { ChangeDialog } from './ChangeDialog.jsx';

// Gives the dialog to render, and `open(kind, tasks)`. Render it outside of
// the tasks' rows, which a live update can remove.
export const useChangeDialog = onChanged => {
  const [opened, setOpened] = useState(null);
  const Shown = opened?.kind === 'accept' ? AcceptDialog : ChangeDialog;
  return {
    open: useCallback((kind, tasks) => setOpened({ kind, tasks }), []),
    dialog: opened && (
      <Shown
        {...opened}
        onChanged={onChanged}
        onClose={() => setOpened(null)}
      />
    ),
  };
};
