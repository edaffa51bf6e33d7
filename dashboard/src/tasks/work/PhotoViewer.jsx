import { Box, Button, Group } from '@mantine/core';
import { useHotkeys } from '@mantine/hooks';
import { ChevronLeft, ChevronRight, ImageOff } from 'lucide-react';
import { useState } from 'react';
import { formatTime } from '../../time.js';
import { Dialog } from '../../widgets/Dialog.jsx';
import { Empty } from '../../widgets/Empty.jsx';

export const captionsOf = (photo, format = formatTime) =>
  [
    photo.agentName,
    format(photo.takenAt),
    photo.fromGallery && 'Chosen from the gallery',
  ].filter(Boolean);

const LargePhoto = ({ src, alt }) => {
  const [hasFailed, setHasFailed] = useState(false);
  return hasFailed ? (
    <div role="alert">
      <Empty
        icon={ImageOff}
        tone="danger"
        title="This photo could not be loaded"
        action={
          <Button variant="light" onClick={() => setHasFailed(false)}>
            Try again
          </Button>
        }
      >
        The connection may be down, or the file missing from the server.
      </Empty>
    </div>
  ) : (
    <img src={src} alt={alt} onError={() => setHasFailed(true)} />
  );
};

export const PhotoViewer = ({ photos, kind, index, onShow, onClose }) => {
  const { id, storageUrl } = photos[index];
  const caption = captionsOf(photos[index]).join(' · ');
  const showPrevious = () => onShow(photos.at(index - 1));
  const showNext = () => onShow(photos[(index + 1) % photos.length]);
  useHotkeys([
    ['ArrowLeft', showPrevious],
    ['ArrowRight', showNext],
  ]);
  return (
    <Dialog
      title={`${kind} ${index + 1} of ${photos.length}`}
      size={960}
      closeOnClickOutside
      onClose={onClose}
    >
      <div className="photo-stage">
        <LargePhoto key={id} src={storageUrl} alt={caption} />
      </div>
      <Group mt="sm" gap={8}>
        <Box flex="1 1 240px">
          <div className="note">{caption}</div>
          <a href={storageUrl} target="_blank" rel="noreferrer">
            Open at full size
          </a>
        </Box>
        {photos.length > 1 && (
          <>
            <Button
              variant="default"
              leftSection={<ChevronLeft size={18} />}
              onClick={showPrevious}
            >
              Previous
            </Button>
            <Button
              variant="default"
              rightSection={<ChevronRight size={18} />}
              onClick={showNext}
            >
              Next
            </Button>
          </>
        )}
      </Group>
    </Dialog>
  );
};
