import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { problemForm } from '../../../../contract/taskSteps.js';
import { useSession } from '../../Hooks/runtime.js';
import { useHeldTask } from '../../Hooks/useHeldTask.js';
import { Button } from '../../Widgets/Button.js';
import { Card } from '../../Widgets/Card.js';
import { Header } from '../../Widgets/Header.js';
import { FormPage } from '../../Widgets/Page.js';
import {
  CallOfficeButton,
  RecipientButtons,
} from '../../Widgets/PhoneButtons.js';
import { useAskBeforeLeaving } from '../../Widgets/useAskBeforeLeaving.js';
import { EndStopButton } from '../Complete/EndStopButton.js';
import { NoteField, useHasNote } from '../Complete/NoteField.js';
import { StopSummary } from '../Complete/StopSummary.js';
import { useEndStop } from '../Complete/useEndStop.js';
import { EndedBanner } from '../Proof/EndedBanner.js';
import { PhotoStrip } from '../Proof/PhotoStrip.js';
import { ReasonError, Reasons } from './Reasons.js';

const WORDING = { saved: 'Report saved', sent: 'Report sent to the office' };

export const ProblemScreen = ({ navigation, route }) => {
  const session = useSession();
  const { task, ending } = useHeldTask(route.params.task);
  const { end, isSaved } = useEndStop({ task, ending }, WORDING);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(problemForm),
    defaultValues: { reason: null, note: '' },
  });
  const reason = useWatch({ control, name: 'reason' });
  const hasNote = useHasNote(control);

  useAskBeforeLeaving(
    hasNote && !isSaved,
    'The office sees it only if you send the report.',
  );
  const send = handleSubmit(form => end(session.reportProblem(task, form)));

  return (
    <FormPage
      header={<Header title="Report a problem" />}
      footer={
        <>
          <ReasonError control={control} />
          <EndStopButton
            {...{ task, control, isSaved }}
            title="Send report"
            icon="send"
            onPress={send}
          />
        </>
      }
    >
      {ending && <EndedBanner ending={ending} />}
      <Reasons control={control} />
      <Card>
        <NoteField
          control={control}
          placeholder="What the office should know"
          hint={reason === 'other' ? 'Needed for this reason' : 'Optional'}
        />
        {task.photos.length > 0 && <PhotoStrip task={task} />}
        <Button
          compact
          kind="secondary"
          title="Add photo"
          icon="camera"
          disabled={!task.hasRoomForPhoto}
          onPress={() =>
            navigation.navigate('Proof', { task, isForProblem: true })
          }
        />
      </Card>
      <StopSummary task={task}>
        <RecipientButtons task={task} />
        <CallOfficeButton />
      </StopSummary>
    </FormPage>
  );
};
