import { Readable } from 'node:stream';
import { timeZone } from '../../contract/fields.js';
import { reportQuery, reportReply } from '../../contract/reportSchemas.js';
import { dayOf } from '../days.js';
import { forAdmin } from '../http/routeOptions.js';
import {
  fileReply,
  formatQuery,
  sendTable,
} from '../spreadsheets/sendTable.js';
import { taskFilters } from '../tasks/filters.js';
import { REPORT_COLUMNS, reportDays } from './report.js';
import { exportedTasks, taskColumns } from './taskExport.js';

export const reportRoutes = (app, { database, now }) => {
  const daysFor = ({ admin, query }) =>
    reportDays(database.slowDb, admin.companyId, query, now());

  app.get(
    '/admin/report',
    forAdmin("Each agent's stops, problems and Online time, by day", {
      querystring: reportQuery,
      response: { 200: reportReply },
    }),
    async request => ({
      rows: (await Readable.from(daysFor(request)).toArray()).flat(),
    }),
  );

  app.get(
    '/admin/report/export',
    forAdmin('The report, as a file', {
      querystring: reportQuery.safeExtend(formatQuery.shape),
      response: fileReply,
    }),
    (request, reply) => {
      const { from, to, format } = request.query;
      return sendTable(reply, {
        name: `report-${from}-to-${to}`,
        format,
        columns: REPORT_COLUMNS,
        batches: daysFor(request),
      });
    },
  );

  app.get(
    '/admin/tasks/export',
    forAdmin('Every task that matches, as a file', {
      querystring: taskFilters.extend({ ...formatQuery.shape, timeZone }),
      response: fileReply,
    }),
    ({ admin, query }, reply) =>
      sendTable(reply, {
        name: `tasks-${dayOf(now(), query.timeZone)}`,
        format: query.format,
        columns: taskColumns(query.timeZone),
        batches: exportedTasks(database, admin.companyId, query, now()),
      }),
  );
};
