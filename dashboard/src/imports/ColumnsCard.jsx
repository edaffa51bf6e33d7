import { useState } from 'react';
import {
  COLUMN_LABELS,
  IMPORT_FIELDS,
  NEEDED_FIELDS,
  unusedHeaders,
} from '../../../contract/importFields.js';
import { Card } from '../widgets/Card.jsx';
import { Fact, Facts } from '../widgets/Facts.jsx';
import { Notice } from '../widgets/Notice.jsx';
import { SmallButton } from '../widgets/SmallButton.jsx';

const OPTIONS = IMPORT_FIELDS.map(field => (
  <option key={field} value={field}>
    {COLUMN_LABELS[field]}
  </option>
));

// An address that also stands in for the name counts as the address.
const fieldOf = (columns, header) =>
  IMPORT_FIELDS.findLast(field => columns[field]?.includes(header));

// Every field is listed, so that the server guesses none.
const withHeaderAs = (columns, header, chosenField) =>
  Object.fromEntries(
    IMPORT_FIELDS.map(field => {
      const others = (columns[field] ?? []).filter(other => other !== header);
      const own = others.filter(other => fieldOf(columns, other) === field);
      return [field, field === chosenField ? [...own, header] : others];
    }),
  );

const ColumnChoices = ({
  preview: { headers, examples },
  columns,
  onChange,
}) => (
  <>
    <div className="note">
      Several columns for one thing are joined, in the order that you choose
      them.
    </div>
    {headers.map((header, at) => (
      <div key={header} className="column-choice">
        <div>
          <bdi>{header}</bdi>
          <bdi className="note one-line">{examples[at]}</bdi>
        </div>
        <select
          aria-label={header}
          value={fieldOf(columns, header) ?? ''}
          onChange={({ target }) =>
            onChange(withHeaderAs(columns, header, target.value))
          }
        >
          <option value="">Not used</option>
          {OPTIONS}
        </select>
      </div>
    ))}
  </>
);

const ColumnSummary = ({ headers, columns }) => (
  <div className="column-summary">
    <Facts>
      {IMPORT_FIELDS.map(field => (
        <Fact key={field} label={COLUMN_LABELS[field]}>
          {columns[field]?.join(' + ')}
        </Fact>
      ))}
      <Fact label="Not used">
        {unusedHeaders({ headers, columns }).join(', ')}
      </Fact>
    </Facts>
  </div>
);

export const ColumnsCard = ({ preview, columns, onChange }) => {
  const missing = NEEDED_FIELDS.filter(field => !columns[field]?.length);
  const [isOpen, setIsOpen] = useState(missing.length > 0);
  return (
    <Card
      title="Columns"
      action={
        <SmallButton onClick={() => setIsOpen(!isOpen)}>
          {isOpen ? 'Done' : 'Change columns'}
        </SmallButton>
      }
    >
      {missing.length > 0 && (
        <Notice tone="warning">
          Say which column holds{' '}
          {missing
            .map(f => `the ${COLUMN_LABELS[f].toLowerCase()}`)
            .join(' and ')}
          . Line {preview.headerLine} is read as the headings.
        </Notice>
      )}
      {missing.length > 0 && !missing.includes('address') && (
        <SmallButton
          onClick={() =>
            onChange({ ...columns, recipientName: columns.address.slice(0, 1) })
          }
        >
          Use the address as the name
        </SmallButton>
      )}
      {isOpen ? (
        <ColumnChoices
          preview={preview}
          columns={columns}
          onChange={onChange}
        />
      ) : (
        <ColumnSummary headers={preview.headers} columns={columns} />
      )}
    </Card>
  );
};
