import { Group, Image, UnstyledButton } from '@mantine/core';
import { useState } from 'react';
import { formatTime } from '../../time.js';
import { Dialog } from '../../widgets/Dialog.jsx';

const captionOf = photo =>
  [photo.agentName, formatTime(photo.takenAt)].filter(Boolean).join(' · ');

export const Photos = ({ photos, kind }) => {
  const [open, setOpen] = useState(null);
  return (
    <Group gap="sm" align="flex-start">
      {photos.map((photo, index) => {
        const name = `${kind} ${index + 1}`;
        return (
          <UnstyledButton
            key={photo.id}
            w={136}
            onClick={() => setOpen({ ...photo, name })}
          >
            <Image
              src={photo.storageUrl}
              alt={name}
              h={136}
              radius={8}
              bg="var(--page)"
              mb={4}
            />
            <div className="note clamped">{photo.agentName}</div>
            <div className="note">{formatTime(photo.takenAt)}</div>
          </UnstyledButton>
        );
      })}
      {open && (
        <Dialog
          title={open.name}
          size={960}
          closeOnClickOutside
          onClose={() => setOpen(null)}
        >
          <Image
            src={open.storageUrl}
            alt={captionOf(open)}
            mah="70vh"
            fit="contain"
            mb="xs"
          />
          <a href={open.storageUrl} target="_blank" rel="noreferrer">
            Open at full size
          </a>
        </Dialog>
      )}
    </Group>
  );
};
