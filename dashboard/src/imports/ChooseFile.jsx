import { Button, FileButton } from '@mantine/core';
import { FileSpreadsheet } from 'lucide-react';
import { useRef } from 'react';
import { FILE_LIMITS } from '../../../contract/importFields.js';
import { countOf } from '../../../contract/messages.js';
import { Empty } from '../widgets/Empty.jsx';

export const ChooseFile = ({ onChoose, ...button }) => {
  const reset = useRef();
  const choose = file => {
    onChoose(file);
    // The same file can then be chosen again, once it is mended.
    reset.current();
  };
  return (
    <FileButton
      accept=".csv,.tsv,.txt,.xlsx"
      resetRef={reset}
      onChange={choose}
    >
      {opener => <Button {...opener} {...button} />}
    </FileButton>
  );
};

export const DropZone = ({ onChoose }) => (
  <div className="card drop-zone">
    <Empty
      icon={FileSpreadsheet}
      title="Drop a CSV or xlsx file here, or paste cells with their headings"
      action={<ChooseFile onChoose={onChoose}>Choose a file</ChooseFile>}
    >
      Use your shop’s export as it is, or your own sheet of up to{' '}
      {countOf(FILE_LIMITS.newTasks, 'order')}. You see every task before any is
      created.
    </Empty>
  </div>
);
