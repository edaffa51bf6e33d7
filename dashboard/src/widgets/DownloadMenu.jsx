import { Button, Menu } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { Download } from 'lucide-react';
import { download } from '../api/request.js';
import { timeZoneId } from '../time.js';
import { Dialog } from './Dialog.jsx';
import { ErrorNotice } from './Notice.jsx';

const FORMATS = { xlsx: 'Excel workbook (xlsx)', csv: 'CSV' };

// Saves the table at `path`, with its times in this browser's zone.
export const DownloadMenu = ({ label, path, query }) => {
  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: format =>
      download(path, { ...query, format, timeZone: timeZoneId }),
  });
  return (
    <>
      <Menu position="bottom-end" withInitialFocusPlaceholder={false}>
        <Menu.Target>
          <Button
            variant="default"
            loading={isPending}
            leftSection={<Download size={18} />}
          >
            {label}
          </Button>
        </Menu.Target>
        <Menu.Dropdown>
          {Object.entries(FORMATS).map(([format, name]) => (
            <Menu.Item key={format} onClick={() => mutate(format)}>
              {name}
            </Menu.Item>
          ))}
        </Menu.Dropdown>
      </Menu>
      {error && (
        <Dialog title="Nothing was downloaded" onClose={reset}>
          <ErrorNotice error={error} />
        </Dialog>
      )}
    </>
  );
};
