import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { EDITABLE_FIELDS } from '../../../../contract/taskStates.js';
import { noteForm } from '../../../../contract/taskSteps.js';
import { useSession } from '../../Hooks/runtime.js';
import { useHeldTask } from '../../Hooks/useHeldTask.js';
import { useNoteDraft } from '../../Hooks/useTasks.js';
import { Card } from '../../Widgets/Card.js';
import { Header } from '../../Widgets/Header.js';
import { FormPage } from '../../Widgets/Page.js';
import { attempt } from '../../Widgets/Toast.js';
import { useAskBeforeLeaving } from '../../Widgets/useAskBeforeLeaving.js';
import { EndedBanner } from '../Proof/EndedBanner.js';
import { ProofCard } from '../Proof/ProofCard.js';
import { EditBanner } from '../TaskDetail/EditBanner.js';
import {
  DestinationBanner,
  ReportedDoneBanner,
} from '../TaskDetail/TaskAlerts.js';
import { EndStopButton } from './EndStopButton.js';
import { NoteField, useHasNote } from './NoteField.js';
import { QuickNotes } from './QuickNotes.js';
import { StopSummary } from './StopSummary.js';
import { useEndStop } from './useEndStop.js';

const WORDING = { saved: 'Saved in History', sent: 'Task moved to History' };

export const CompleteScreen = ({ route }) => {
  const session = useSession();
  // The work was done to the task as it read then. If the address changes now,
  // this older version is what warns the admin.
  const asRead = route.params.task;
  const { task, ending } = useHeldTask(asRead);
  const editedSince = EDITABLE_FIELDS.filter(
    field => task[field] !== asRead[field],
  );
  const { end, isSaved } = useEndStop({ task, ending }, WORDING);
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(noteForm),
    defaultValues: { note: useNoteDraft(task.id) },
    mode: 'onChange',
  });
  const hasNote = useHasNote(control);

  // The note is saved as it is typed, but only an open task leads back to it.
  useAskBeforeLeaving(
    ending !== null && hasNote && !isSaved,
    'Your admin sees it only if you confirm.',
  );
  const saveDraft = note => attempt(session.draftNote(task.id, note));
  const confirm = handleSubmit(({ note }) =>
    end(session.complete(asRead, note)),
  );

  return (
    <FormPage
      header={<Header title="Complete task" />}
      footer={
        <>
          {!ending && (
            <EditBanner
              fields={editedSince}
              text="Go back to read what is new."
            />
          )}
          <EndStopButton
            {...{ task, control, isSaved }}
            title="Confirm"
            icon="checkmark-circle"
            disabled={task.photos.length === 0}
            onPress={confirm}
          />
        </>
      }
    >
      {ending && !isSaved && <EndedBanner ending={ending} />}
      <DestinationBanner task={task} />
      <ReportedDoneBanner task={task} />
      <StopSummary task={task} />
      <ProofCard task={task} />
      <QuickNotes
        control={control}
        onChange={note => {
          setValue('note', note, { shouldValidate: true });
          saveDraft(note);
        }}
      />
      <Card>
        <NoteField
          control={control}
          placeholder="Who took it, or where you left it"
          onChangeText={saveDraft}
        />
      </Card>
    </FormPage>
  );
};
