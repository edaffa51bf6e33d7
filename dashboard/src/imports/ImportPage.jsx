import './imports.css';
import { useWindowEvent } from '@mantine/hooks';
import { useState } from 'react';
import { sourceOf } from '../api/orders.js';
import { DownloadMenu } from '../widgets/DownloadMenu.jsx';
import { Page } from '../widgets/Page.jsx';
import { ChooseFile, DropZone } from './ChooseFile.jsx';
import { ImportResult } from './ImportResult.jsx';
import { Preview } from './Preview.jsx';

const pastedFile = ({ clipboardData, target }) => {
  const text = clipboardData.getData('text/plain');
  if (target.closest('input, textarea')) {
    return null;
  }
  // Excel puts a picture of the cells beside their text.
  return /[\t\n]/.test(text)
    ? new File([text], 'Pasted cells')
    : clipboardData.files[0];
};

const ImportPage = () => {
  const [source, setSource] = useState(null);
  const [result, setResult] = useState(null);
  const open = file => {
    if (file) {
      setSource(sourceOf(file));
      setResult(null);
    }
  };
  useWindowEvent('paste', event => open(pastedFile(event)));
  useWindowEvent('dragover', event => event.preventDefault());
  useWindowEvent('drop', event => {
    event.preventDefault();
    open(event.dataTransfer.files[0]);
  });

  return (
    <Page
      title="Import orders"
      lead={source && <bdi>{source.name}</bdi>}
      back={{ href: '/tasks', label: 'Back to tasks' }}
      actions={
        source ? (
          <ChooseFile onChoose={open} variant="default">
            Choose another file
          </ChooseFile>
        ) : (
          <DownloadMenu label="Template" path="/tasks/template" />
        )
      }
    >
      {!source && <DropZone onChoose={open} />}
      {source && !result && (
        <Preview key={source.id} source={source} onImported={setResult} />
      )}
      {result && <ImportResult {...result} />}
    </Page>
  );
};

export default ImportPage;
