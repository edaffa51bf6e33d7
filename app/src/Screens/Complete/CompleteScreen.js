import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { countCharacters } from '../../../../contract/fields.js';
import { LIMITS } from '../../../../contract/limits.js';
import { oneLine } from '../../../../contract/navigationLinks.js';
import { noteForm } from '../../../../contract/taskSchemas.js';
import { EDITABLE_FIELDS } from '../../../../contract/taskStates.js';
import { useSession } from '../../Hooks/runtime.js';
import { useHeldTask } from '../../Hooks/useHeldTask.js';
import { useIsAddingPhotos } from '../../Hooks/usePhotoIntake.js';
import { useHasNoConnection } from '../../Hooks/useSync.js';
import { useNoteDraft } from '../../Hooks/useTasks.js';
import { Button } from '../../Widgets/Button.js';
import { Card } from '../../Widgets/Card.js';
import { IconLine } from '../../Widgets/Facts.js';
import { Field } from '../../Widgets/Field.js';
import { Header } from '../../Widgets/Header.js';
import { FormPage } from '../../Widgets/Page.js';
import { Text } from '../../Widgets/Text.js';
import { attempt, showToast } from '../../Widgets/Toast.js';
import { useAskBeforeLeaving } from '../../Widgets/useAskBeforeLeaving.js';
import {
  OvertakenBanner,
  SAVED_AS_LATE_WORK,
} from '../Proof/OvertakenBanner.js';
import { ProofCard } from '../Proof/ProofCard.js';
import { EditBanner } from '../TaskDetail/EditBanner.js';

export const CompleteScreen = ({ navigation, route }) => {
  const session = useSession();
  // The work was done to the task as it read then. If the address changes now,
  // this older version is what warns the admin.
  const asRead = route.params.task;
  const { task, isOvertaken } = useHeldTask(asRead);
  const editedSince = EDITABLE_FIELDS.filter(
    field => task[field] !== asRead[field],
  );
  const hasNoConnection = useHasNoConnection();
  const isAddingPhotos = useIsAddingPhotos(task);
  const [isSaved, setSaved] = useState(false);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(noteForm),
    defaultValues: { note: useNoteDraft(task.id) },
    mode: 'onChange',
  });
  const typed = useWatch({ control, name: 'note' }).trim();

  // The note is saved as it is typed, but only an open task leads back to it.
  useAskBeforeLeaving(
    isOvertaken && typed !== '' && !isSaved,
    'Your admin sees it only if you confirm.',
  );
  useEffect(() => {
    if (isSaved) {
      navigation.popToTop();
    }
  }, [isSaved, navigation]);

  const tellOutcome = () => {
    if (isOvertaken) {
      showToast(SAVED_AS_LATE_WORK);
    } else if (hasNoConnection) {
      showToast('Saved in History, pending sync', 'warning');
    } else {
      showToast('Task moved to History');
    }
  };
  const confirm = handleSubmit(async ({ note }) => {
    if (await attempt(session.complete(asRead, note))) {
      tellOutcome();
      setSaved(true);
    }
  });

  return (
    <FormPage
      header={<Header title="Complete task" />}
      footer={
        <>
          {!isOvertaken && (
            <EditBanner
              fields={editedSince}
              text="Go back to read what is new."
            />
          )}
          <Button
            title={isAddingPhotos ? 'Adding photos' : 'Confirm'}
            icon="checkmark-circle"
            busy={isAddingPhotos || formState.isSubmitting || isSaved}
            disabled={task.photos.length === 0}
            onPress={confirm}
          />
        </>
      }
    >
      {isOvertaken && <OvertakenBanner />}
      <Card title={task.reference}>
        <View>
          <Text variant="heading">{task.recipientName}</Text>
          <IconLine icon="location-outline">{oneLine(task.address)}</IconLine>
        </View>
      </Card>
      <ProofCard task={task} />
      <Card>
        <Field
          multiline
          control={control}
          name="note"
          label="Note"
          placeholder="Who took it, or where you left it"
          tally={`${countCharacters(typed)} of ${LIMITS.note}`}
          hint="Optional"
          onChangeText={note => attempt(session.draftNote(task.id, note))}
        />
      </Card>
    </FormPage>
  );
};
