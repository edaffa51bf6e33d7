import { labelOfProblem } from '../../../../contract/taskStates.js';
import { share } from '../../Device/share';
import { useSession } from '../../Hooks/runtime.js';
import { describeItem, useWaitingItems } from '../../Hooks/useSync.js';
import { Banner } from '../../Widgets/Banner.js';
import { Button } from '../../Widgets/Button.js';
import { Card } from '../../Widgets/Card.js';
import { askToConfirm } from '../../Widgets/QuestionSheet.js';
import { Row, inRow } from '../../Widgets/Row.js';
import { Text } from '../../Widgets/Text.js';
import { attempt } from '../../Widgets/Toast.js';
import { formatFullTime } from '../../Widgets/wording.js';
import { PhotoStrip } from '../Proof/PhotoStrip.js';

const CHOICE = { compact: true, kind: 'secondary', style: inRow.share };

const lineOf = action => {
  const { reason, note } = action.payload;
  return [
    `${describeItem(action).label}, ${formatFullTime(action.createdAt)}`,
    reason && labelOfProblem({ reason }),
    note,
  ]
    .filter(Boolean)
    .join(': ');
};

// Work on a task that the server does not know, as after an old backup was
// restored. This phone has the only copy, so the agent can pass it on by hand.
export const StrandedWork = ({
  work: { taskId, reference, actions, photos },
}) => {
  const session = useSession();
  const items = useWaitingItems().filter(item => item.taskId === taskId);
  const lines = actions.map(lineOf);

  const shareWork = () =>
    attempt(
      share({
        text: [reference, ...lines].join('\n'),
        fileNames: items.map(item => item.fileName).filter(Boolean),
      }),
      'This work could not be shared.',
    );
  const retry = () =>
    attempt(Promise.all(items.map(({ id }) => session.retry(id))));
  const discard = async () =>
    (await askToConfirm({
      title: `Discard your work on ${reference}?`,
      text: 'Its note and photos are only on this phone, and cannot be brought back.',
      confirmTitle: 'Discard work',
    })) && attempt(session.discardWork(taskId));

  return (
    <Card>
      <Banner
        tone="danger"
        title={`The server no longer has ${reference}`}
        text="Your work is kept on this phone. Share it with the office."
      />
      {lines.length > 0 && <Text selectable>{lines.join('\n')}</Text>}
      {photos.length > 0 && <PhotoStrip photos={photos} />}
      <Button title="Share" icon="share-outline" onPress={shareWork} />
      <Row wrap>
        <Button {...CHOICE} title="Retry" onPress={retry} />
        <Button {...CHOICE} title="Discard" onPress={discard} />
      </Row>
    </Card>
  );
};
