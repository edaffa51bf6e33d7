import { Stack } from '@mantine/core';
import { useSetState } from '@mantine/hooks';
import { useState } from 'react';
import { useImportPreview } from '../api/orders.js';
import { Loaded } from '../widgets/Loaded.jsx';
import { ErrorNotice, Notice } from '../widgets/Notice.jsx';
import { ColumnsCard } from './ColumnsCard.jsx';
import { ImportBar } from './ImportBar.jsx';
import { RowsCard } from './RowsCard.jsx';
import { DateOrderNotice, SettingsCard } from './SettingsCard.jsx';

export const Preview = ({ source, onImported }) => {
  const [options, change] = useSetState({});
  const [alsoLines, setAlsoLines] = useState([]);
  const query = useImportPreview(source, options);
  // If a change is refused, the last preview stays, so that it can be undone.
  const [preview, setPreview] = useState(query.data);
  if (query.data && query.data !== preview) {
    setPreview(query.data);
  }

  if (!preview) {
    return query.error?.fields?.file ? (
      <Notice tone="danger" title="This file cannot be imported">
        {query.error.message}
      </Notice>
    ) : (
      <Loaded query={query} />
    );
  }
  const { sheetName, otherSheets, needsDateOrder } = preview;
  return (
    <>
      <ErrorNotice error={query.error} />
      {otherSheets.length > 0 && (
        <Notice tone="warning" title={`Only the sheet “${sheetName}” is read`}>
          Not read: {otherSheets.join(', ')}. To import another sheet, copy its
          cells and paste them here.
        </Notice>
      )}
      {needsDateOrder && (
        <DateOrderNotice dateOrder={options.dateOrder} onChange={change} />
      )}
      <div className="columns import-columns">
        <div aria-busy={query.isPlaceholderData}>
          <RowsCard
            rows={preview.rows}
            alsoLines={alsoLines}
            onAlsoLines={setAlsoLines}
          />
        </div>
        <Stack>
          <SettingsCard options={options} onChange={change} />
          <ColumnsCard
            preview={preview}
            columns={options.columns ?? preview.columns}
            onChange={columns => change({ columns })}
          />
        </Stack>
      </div>
      <ImportBar
        source={source}
        options={{ ...options, alsoLines }}
        preview={preview}
        isCurrent={query.isSuccess && !query.isPlaceholderData}
        onImported={onImported}
      />
    </>
  );
};
