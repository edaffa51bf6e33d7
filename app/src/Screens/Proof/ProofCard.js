import { memo } from 'react';
import { LIMITS } from '../../../../contract/limits.js';
import { Card } from '../../Widgets/Card.js';
import { IconLine } from '../../Widgets/Facts.js';
import { Text } from '../../Widgets/Text.js';
import { PhotoStrip } from './PhotoStrip.js';

const WHEN_EMPTY = {
  assigned: 'Photos can be added once the task is under way.',
  in_progress: 'At least 1 photo is needed to finish this task.',
};

export const photoCountOf = task =>
  `${task.photos.length} of ${LIMITS.photosPerTask}`;

export const ProofCard = memo(({ task }) => (
  <Card
    title="Proof photos"
    aside={
      <Text variant="small" color="mutedText">
        {photoCountOf(task)}
      </Text>
    }
  >
    {task.photos.length > 0 ? (
      <PhotoStrip task={task} />
    ) : (
      <IconLine icon="camera-outline" color="mutedText">
        {WHEN_EMPTY[task.status] ?? 'No photos.'}
      </IconLine>
    )}
  </Card>
));
