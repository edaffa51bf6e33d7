import { useState } from 'react';
import { LIMITS } from '../../../../contract/limits.js';
import { countOf } from '../../../../contract/messages.js';
import { pickFromGallery } from '../../Device/gallery';
import { useHeldTask } from '../../Hooks/useHeldTask.js';
import { usePhotoIntake } from '../../Hooks/usePhotoIntake.js';
import { Button } from '../../Widgets/Button.js';
import { Header } from '../../Widgets/Header.js';
import { Page, PageFooter } from '../../Widgets/Page.js';
import { Row, inRow } from '../../Widgets/Row.js';
import { attempt, showToast } from '../../Widgets/Toast.js';
import { OvertakenBanner, SAVED_AS_LATE_WORK } from './OvertakenBanner.js';
import { PhotoStrip } from './PhotoStrip.js';
import { photoCountOf } from './ProofCard.js';
import { Viewfinder } from './Viewfinder.js';

const NOT_TAKEN = 'The photo could not be taken. Try again.';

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
export const ProofScreen = ({ navigation, route }) => {
  const { replaces } = route.params;
  const { task, isOvertaken } = useHeldTask(route.params.task);
  const addPhotos = usePhotoIntake(task, { replaces });
  const [busyWith, setBusyWith] = useState(null);
  const room = replaces ? 1 : LIMITS.photosPerTask - task.photos.length;

  const leave = () => navigation.isFocused() && navigation.goBack();

  const addFrom = async (source, getUris) => {
    setBusyWith(source);
    const add = async () => {
      const count = await addPhotos(getUris);
      // Late work is no part of the task, so the strip will not show it.
      if (count > 0 && isOvertaken) {
        showToast(SAVED_AS_LATE_WORK);
      }
      if (count > 0 && (replaces || source === 'gallery')) {
        leave();
      }
    };
    await attempt(add());
    setBusyWith(null);
  };

  const takePhoto = capture =>
    addFrom('camera', () =>
      capture().then(
        uri => [uri],
        cause => Promise.reject(new Error(NOT_TAKEN, { cause })),
      ),
    );

  return (
    <Page>
      <Header
        title={
          replaces ? 'Retake photo' : `Proof photos · ${photoCountOf(task)}`
        }
      />
      <Viewfinder
        busy={busyWith !== null}
        disabled={room <= 0}
        onShutter={takePhoto}
      />
      <PageFooter>
        {isOvertaken && <OvertakenBanner />}
        {!replaces && task.photos.length > 0 && (
          <PhotoStrip followsNewest task={task} />
        )}
        <Row wrap>
          <Button
            kind="secondary"
            title="Choose from gallery"
            icon="images-outline"
            busy={busyWith === 'gallery'}
            disabled={room <= 0 || busyWith === 'camera'}
            onPress={() => addFrom('gallery', () => pickAtMost(room))}
            style={inRow.share}
          />
          {!replaces && task.photos.length > 0 && (
            <Button title="Done" onPress={leave} style={inRow.share} />
          )}
        </Row>
      </PageFooter>
    </Page>
  );
};
