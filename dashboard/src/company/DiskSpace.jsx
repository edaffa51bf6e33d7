import { Box } from '@mantine/core';
import { countOf } from '../../../contract/messages.js';
import { useDisk, usePhotoSpace } from '../api/space.js';
import { Card } from '../widgets/Card.jsx';
import { Fact, Facts } from '../widgets/Facts.jsx';
import { Loaded } from '../widgets/Loaded.jsx';
import { Notice } from '../widgets/Notice.jsx';

const sizeText = bytes =>
  bytes < 1e9
    ? `${(bytes / 1e6).toFixed(1)} MB`
    : `${(bytes / 1e9).toFixed(1)} GB`;

export const SpaceCard = () => {
  const { data: disk } = useDisk();
  return (
    <Card title="Disk space">
      <Loaded query={usePhotoSpace()}>
        {({ photoCount, photoBytes }) => (
          <Facts>
            <Fact label="Photos">{`${sizeText(photoBytes)} in ${countOf(photoCount, 'photo')}`}</Fact>
            <Fact label="Free">
              {disk &&
                `${sizeText(disk.freeBytes)} of the server's ${sizeText(disk.totalBytes)}`}
            </Fact>
          </Facts>
        )}
      </Loaded>
    </Card>
  );
};

export const DiskWarning = () => {
  const { data: disk } = useDisk();
  return disk?.isNearlyFull ? (
    <Box mb="md">
      <Notice tone="warning" title="The server's disk is nearly full">
        {sizeText(disk.freeBytes)} is left. Once it is full, new work waits on
        the agents' phones. Ask whoever runs the server to make room.
      </Notice>
    </Box>
  ) : null;
};
