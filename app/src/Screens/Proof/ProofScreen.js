import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LIMITS } from '../../../../contract/limits.js';
import { countOf } from '../../../../contract/messages.js';
import { pickFromGallery } from '../../Device/gallery';
import { useHeldTask } from '../../Hooks/useHeldTask.js';
import { useAddPhotos } from '../../Hooks/useAddPhotos.js';
import { SPACE } from '../../Theme/metrics.js';
import { Button } from '../../Widgets/Button.js';
import { EmptyState } from '../../Widgets/EmptyState.js';
import { Header } from '../../Widgets/Header.js';
import { Page, PageFooter } from '../../Widgets/Page.js';
import { Row, inRow } from '../../Widgets/Row.js';
import { attempt, showToast } from '../../Widgets/Toast.js';
import {
  ALREADY_COMPLETED,
  EndedBanner,
  SAVED_FOR_ADMIN,
} from './EndedBanner.js';
import { PhotoStrip } from './PhotoStrip.js';
import { photoCountOf } from './ProofCard.js';
import { Viewfinder } from './Viewfinder.js';

const NOT_TAKEN = 'The photo could not be taken. Try again.';

const styles = StyleSheet.create({
  photos: { paddingHorizontal: SPACE.m, paddingVertical: SPACE.s },
});

// A browser's picker, and an older Android's, ignores the limit.
const pickAtMost = async room => {
  const uris = await pickFromGallery(room);
  if (uris.length > room) {
    showToast(
      `${countOf(uris.length - room, 'photo')} left out. A task takes ${LIMITS.photosPerTask}.`,
      'danger',
    );
  }
  return uris.slice(0, room);
};

// The camera stays open for the next shot. The gallery, where several can be
// chosen at once, and a retake both lead straight back.
const Capture = ({ task, ending, navigation, route }) => {
  const { replaces, isForProblem } = route.params;
  const addPhotos = useAddPhotos(task, { replaces });
  const [busyWith, setBusyWith] = useState(null);
  const room = replaces ? 1 : LIMITS.photosPerTask - task.photos.length;

  const leave = () => navigation.isFocused() && navigation.goBack();

  const addFrom = async (source, getUris) => {
    setBusyWith(source);
    const fromGallery = source === 'gallery';
    const add = async () => {
      const count = await addPhotos({ getUris, fromGallery });
      // Unapplied work is no part of the task, so the strip will not show it.
      if (count > 0 && ending === 'taken') {
        showToast(SAVED_FOR_ADMIN, 'primary');
      }
      if (count > 0 && (replaces || fromGallery)) {
        leave();
      }
    };
    await attempt(add());
    setBusyWith(null);
  };

  // The picture is taken first, and not after the screen has drawn itself busy.
  const takePhoto = capture => {
    const taking = capture().then(
      uri => [uri],
      cause => Promise.reject(new Error(NOT_TAKEN, { cause })),
    );
    addFrom('camera', () => taking);
  };

  // Confirm warns of any edit made since the camera opened.
  const complete = () =>
    navigation.replace('Complete', {
      task: { ...route.params.task, photos: task.photos },
    });
  const hasPhotos = !replaces && task.photos.length > 0;

  return (
    <>
      {/* Above the viewfinder, so that the shutter stays under the thumb. */}
      {hasPhotos && (
        <View style={styles.photos}>
          <PhotoStrip followsNewest task={task} />
        </View>
      )}
      <Viewfinder
        busy={busyWith !== null}
        disabled={room <= 0}
        onShutter={takePhoto}
      />
      <PageFooter>
        {ending === 'taken' && <EndedBanner ending={ending} />}
        <Row wrap>
          <Button
            kind="secondary"
            label="Choose from gallery"
            title={hasPhotos ? 'Gallery' : 'Choose from gallery'}
            icon="images-outline"
            busy={busyWith === 'gallery'}
            disabled={room <= 0 || busyWith === 'camera'}
            onPress={() => addFrom('gallery', () => pickAtMost(room))}
            style={inRow.share}
          />
          {hasPhotos && (
            <Button
              title={isForProblem ? 'Done' : 'Complete'}
              icon="checkmark-circle"
              busy={busyWith === 'camera'}
              onPress={isForProblem ? leave : complete}
              style={inRow.share}
            />
          )}
        </Row>
      </PageFooter>
    </>
  );
};

export const ProofScreen = ({ navigation, route }) => {
  const { replaces, isForProblem } = route.params;
  const { task, ending } = useHeldTask(route.params.task);
  const subject = isForProblem ? 'Problem photos' : 'Proof photos';
  return (
    <Page>
      <Header
        title={replaces ? 'Retake photo' : `${subject} · ${photoCountOf(task)}`}
      />
      {ending === 'completed' && !replaces ? (
        <EmptyState
          icon="checkmark-done"
          tone="success"
          title={ALREADY_COMPLETED}
          text="It was completed on another phone, or by your admin. It needs no more photos."
        >
          <Button title="Back to tasks" onPress={() => navigation.popToTop()} />
        </EmptyState>
      ) : (
        <Capture {...{ task, ending, navigation, route }} />
      )}
    </Page>
  );
};
