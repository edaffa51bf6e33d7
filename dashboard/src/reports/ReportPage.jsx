import './report.css';
import { Group, Stack } from '@mantine/core';
import { ChartNoAxesColumn } from 'lucide-react';
import { Link } from 'wouter';
import { byName } from '../../../contract/agentOrder.js';
import { AgentSelect } from '../agents/AgentSelect.jsx';
import { useReport } from '../api/orders.js';
import { timeZone, withCentury } from '../time.js';
import { DayInput } from '../widgets/DayInput.jsx';
import { DownloadMenu } from '../widgets/DownloadMenu.jsx';
import { Empty } from '../widgets/Empty.jsx';
import { Loaded } from '../widgets/Loaded.jsx';
import { Page } from '../widgets/Page.jsx';
import { Toggle } from '../widgets/Toggle.jsx';
import { useUrlFilters } from '../widgets/useUrlFilters.js';
import { FiguresTable } from './FiguresTable.jsx';
import { PERIODS, thisWeek } from './periods.js';
import { totalsBy } from './totals.js';

const EVERYONE = { value: 'all', label: 'All agents' };

const weekday = new Intl.DateTimeFormat(undefined, {
  weekday: 'short',
  day: 'numeric',
  month: 'short',
  timeZone: 'UTC',
});

const Filters = ({ period, agentId, onChange }) => (
  <Group className="card" p="md" gap="12px 16px" align="flex-end">
    <Group gap={8}>
      {Object.entries(PERIODS).map(([label, periodOf]) => {
        const { from, to } = periodOf();
        return (
          <Toggle
            key={label}
            isOn={from === period.from && to === period.to}
            onChange={() => onChange({ from, to })}
          >
            {label}
          </Toggle>
        );
      })}
    </Group>
    <Group gap={8}>
      <DayInput
        label="From"
        value={period.from}
        onChange={from => from && onChange({ ...period, from })}
      />
      <DayInput
        label="To"
        value={period.to}
        onChange={to => to && onChange({ ...period, to })}
      />
    </Group>
    <AgentSelect
      first={EVERYONE}
      withDisabled
      value={agentId ?? EVERYONE.value}
      onChange={id => onChange({ agentId: id !== EVERYONE.value && id })}
    />
  </Group>
);

const Tables = ({ rows, period, agentId }) => {
  const linkTo = (filters, text) => (
    <Link
      className="name-link"
      href={`/report?${new URLSearchParams(filters)}`}
    >
      <bdi>{text}</bdi>
    </Link>
  );
  const agents = totalsBy(rows, 'agentId')
    .map(row => ({ ...row, name: row.agentName }))
    .sort(byName);
  return rows.length === 0 ? (
    <div className="card">
      <Empty icon={ChartNoAxesColumn} title="No work on these days">
        Completed stops, problems and Online hours show here. Try other days.
      </Empty>
    </div>
  ) : (
    <>
      {!agentId && (
        <FiguresTable
          title="By agent"
          heading="Agent"
          rows={agents}
          nameOf={row => linkTo({ ...period, agentId: row.agentId }, row.name)}
        />
      )}
      <FiguresTable
        title={agentId ? `${agents[0].name}, by day` : 'By day'}
        heading="Day"
        rows={totalsBy(rows, 'date')}
        nameOf={({ date }) =>
          linkTo({ from: date, to: date }, weekday.format(new Date(date)))
        }
      />
    </>
  );
};

const ReportPage = () => {
  const { filters, setFilters } = useUrlFilters();
  const { from, to, agentId } = { ...thisWeek(), ...filters };
  const period = { from: withCentury(from), to: withCentury(to) };
  const report = useReport(period);
  return (
    <Page
      title="Report"
      lead={`Days run from midnight in ${timeZone}`}
      actions={
        <DownloadMenu
          label={agentId ? 'Download all agents' : 'Download'}
          path="/report/export"
          query={period}
        />
      }
    >
      <Filters period={{ from, to }} agentId={agentId} onChange={setFilters} />
      <Stack aria-busy={report.isPlaceholderData}>
        <Loaded query={report}>
          {rows => (
            <Tables
              rows={rows.filter(row => !agentId || row.agentId === agentId)}
              period={period}
              agentId={agentId}
            />
          )}
        </Loaded>
      </Stack>
    </Page>
  );
};

export default ReportPage;
