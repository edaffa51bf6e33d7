import { useNavigation } from '@react-navigation/native';
import { useSession } from '../../Hooks/runtime.js';
import { describeItem, taskOfItem } from '../../Hooks/useSync.js';
import { Banner } from '../../Widgets/Banner.js';
import { Button } from '../../Widgets/Button.js';
import { askToConfirm } from '../../Widgets/QuestionSheet.js';
import { inRow } from '../../Widgets/Row.js';
import { attempt } from '../../Widgets/Toast.js';
import { Thumbnail } from '../Proof/Thumbnail.js';
import { useRemovePhoto } from '../Proof/useRemovePhoto.js';

const CHOICE = { compact: true, kind: 'raised', style: inRow.share };

// A queued action or photo that will not go through without the agent.
export const FailedItem = ({ item }) => {
  const navigation = useNavigation();
  const session = useSession();
  const removePhoto = useRemovePhoto();
  const { title } = describeItem(item);
  const isPhoto = item.kind === 'photo';
  const task = { ...taskOfItem(item), photos: [] };

  const discard = async () =>
    (await askToConfirm({
      title: 'Discard this change?',
      text: `${title} will never be sent, and your admin will not see it.`,
      confirmTitle: 'Discard change',
    })) && attempt(session.discard(item.id));

  return (
    <Banner
      tone="danger"
      title={`${title} failed`}
      text={item.failure}
      aside={
        isPhoto && (
          <Thumbnail
            photo={{ id: item.id, takenAt: item.createdAt }}
            title="Failed photo"
            side={56}
          />
        )
      }
    >
      <Button
        {...CHOICE}
        title="Retry"
        onPress={() => attempt(session.retry(item.id))}
      />
      {isPhoto && (
        <Button
          {...CHOICE}
          title="Retake"
          onPress={() =>
            navigation.navigate('Proof', { task, replaces: item.id })
          }
        />
      )}
      <Button
        {...CHOICE}
        title={isPhoto ? 'Remove' : 'Discard'}
        onPress={isPhoto ? () => removePhoto(task, item.id) : discard}
      />
    </Banner>
  );
};
