import { Box } from '@mantine/core';
import { countOf } from '../../../contract/messages.js';
import { useDisk, usePhotoSpace } from '../api/space.js';
import { Card } from '../widgets/Card.jsx';
import { Fact, Facts } from '../widgets/Facts.jsx';
import { Loaded } from '../widgets/Loaded.jsx';
import { Notice } from '../widgets/Notice.jsx';

const UNITS = Object.entries({
  terabyte: 1e12,
  gigabyte: 1e9,
  megabyte: 1e6,
  kilobyte: 1e3,
});

const sizeText = bytes => {
  const [unit, size] =
    UNITS.find(([, least]) => bytes >= least) ?? UNITS.at(-1);
  return (bytes / size).toLocaleString('en', {
    style: 'unit',
    unit,
    maximumFractionDigits: 1,
  });
};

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
