import { sql } from 'kysely';
import { createTaskTextIndex } from './001-task-text-index.js';

const column =
  (type, refine = built => built) =>
  (table, name) =>
    table.addColumn(name, type, refine);
const required = type => column(type, built => built.notNull());

const key = column('text', built => built.notNull().primaryKey());
const unique = column('text', built => built.notNull().unique());
const text = required('text');
const optionalText = column('text');
const number = required('bigint');
const optionalNumber = column('bigint');
const counter = column('bigint', built => built.notNull().defaultTo(0));
const degrees = column('double precision');
const time = number;
const optionalTime = optionalNumber;
const flag = counter;
const idIn = table =>
  column('text', built => built.notNull().references(`${table}.id`));
const partOf = table =>
  column('text', built =>
    built.notNull().references(`${table}.id`).onDelete('cascade'),
  );

const COLUMNS = {
  companies: { id: key, name: text, taskCount: counter, createdAt: time },
  setupLinks: { tokenHash: key },
  admins: {
    id: key,
    companyId: idIn('companies'),
    email: unique,
    passwordHash: text,
    createdAt: time,
  },
  adminSessions: {
    id: key,
    adminId: partOf('admins'),
    tokenHash: unique,
    lastUsedAt: time,
  },
  agents: {
    id: key,
    companyId: idIn('companies'),
    name: text,
    loginId: unique,
    passwordHash: text,
    passwordIsTemporary: flag,
    active: flag,
    availability: text,
    availabilityChangedAt: optionalTime,
    availabilitySeq: counter,
    // The last choice, even one that changed nothing: its time, and the number
    // of the session that made it, or 0 for an admin.
    availabilityChosenAt: counter,
    availabilityChosenBy: counter,
    lastSeenAt: optionalTime,
    waiting: counter,
    seq: counter,
    syncedSeq: counter,
    sessionCount: counter,
    createdAt: time,
  },
  sessions: {
    id: key,
    agentId: idIn('agents'),
    number,
    deviceId: optionalText,
    model: optionalText,
    platform: optionalText,
    appVersion: optionalText,
    createdAt: time,
    lastUsedAt: time,
    endReason: optionalText,
    signedOut: flag,
  },
  accessTokens: {
    tokenHash: key,
    sessionId: partOf('sessions'),
    expiresAt: time,
  },
  refreshTokens: {
    tokenHash: key,
    sessionId: partOf('sessions'),
    parentHash: optionalText,
    retiredAt: optionalTime,
  },
  signInFailures: {
    account: text,
    address: text,
    failures: counter,
    blockedUntil: counter,
    forgetAt: time,
    familiar: flag,
  },
  deviceTokens: {
    id: key,
    agentId: idIn('agents'),
    tokenHash: unique,
    token: text,
    platform: text,
    updatedAt: time,
  },
  availabilityChanges: {
    agentId: idIn('agents'),
    seq: number,
    availability: text,
    actor: text,
    at: time,
    receivedAt: time,
  },
  tasks: {
    id: key,
    companyId: idIn('companies'),
    number,
    agentId: column('text', built => built.references('agents.id')),
    status: text,
    // active, completed or cancelled.
    stage: text,
    version: number,
    createdAt: time,
    updatedAt: time,
    startedAt: optionalTime,
    completedAt: optionalTime,
    // The version of the last change of address or pin.
    locationVersion: counter,
    // The agent's seq at the last change by an admin.
    adminChangeSeq: counter,
    hasLateWork: flag,
    staleLocation: flag,
    reference: text,
    senderName: optionalText,
    senderPhone: optionalText,
    senderAddress: optionalText,
    recipientName: text,
    recipientPhone: optionalText,
    address: text,
    lat: degrees,
    lng: degrees,
    windowStart: optionalTime,
    windowEnd: optionalTime,
    searchText: text,
    remarks: optionalText,
    completionNote: optionalText,
  },
  taskEvents: {
    taskId: idIn('tasks'),
    position: number,
    id: text,
    version: number,
    kind: text,
    // JSON: each changed field, with the value that it had.
    previous: text,
    actor: text,
    actorId: text,
    actorName: text,
    at: time,
    receivedAt: time,
  },
  agentEvents: {
    agentId: idIn('agents'),
    seq: number,
    taskId: idIn('tasks'),
    position: number,
  },
  // A task as it was when it was last taken from an agent.
  lostTasks: {
    taskId: idIn('tasks'),
    agentId: idIn('agents'),
    reference: text,
    version: number,
  },
  photos: {
    taskId: idIn('tasks'),
    agentId: idIn('agents'),
    id: text,
    fileId: unique,
    // proof, late or removed.
    state: text,
    takenAt: time,
    updatedAt: time,
  },
  lateActions: {
    taskId: idIn('tasks'),
    id: text,
    agentId: idIn('agents'),
    kind: text,
    note: optionalText,
    at: time,
    receivedAt: time,
  },
  idempotencyKeys: { ownerId: text, key: text, taskId: optionalText },
};

const COMPOUND_KEYS = {
  signInFailures: ['account', 'address'],
  availabilityChanges: ['agentId', 'seq'],
  taskEvents: ['taskId', 'position'],
  agentEvents: ['agentId', 'seq'],
  lostTasks: ['taskId', 'agentId'],
  photos: ['taskId', 'agentId', 'id'],
  lateActions: ['taskId', 'id'],
  idempotencyKeys: ['ownerId', 'key'],
};

const NEWEST = ['createdAt', 'number'];
const INDEXES = {
  adminSessionsByAdmin: ['adminSessions', 'adminId'],
  agentsByCompany: ['agents', 'companyId'],
  sessionsByAgent: ['sessions', 'agentId', 'number'],
  accessTokensBySession: ['accessTokens', 'sessionId'],
  refreshTokensBySession: ['refreshTokens', 'sessionId', 'retiredAt'],
  tasksByCompany: ['tasks', 'companyId', ...NEWEST],
  tasksByStage: ['tasks', 'companyId', 'stage', ...NEWEST],
  tasksByAgent: ['tasks', 'companyId', 'agentId', ...NEWEST],
  tasksOfAgent: [
    'tasks',
    'agentId',
    'stage',
    'completedAt',
    'number',
    'status',
  ],
};

// Each table comes after those that it refers to.
export const TABLES = Object.keys(COLUMNS);

export const createFirstTables = async (db, dialect) => {
  for (const [name, columns] of Object.entries(COLUMNS)) {
    let table = Object.entries(columns).reduce(
      (built, [columnName, add]) => add(built, columnName),
      db.schema.createTable(name),
    );
    if (COMPOUND_KEYS[name]) {
      table = table.addPrimaryKeyConstraint(`${name}Key`, COMPOUND_KEYS[name]);
      // Rows then lie in key order, and a write touches one tree, not two.
      if (dialect === 'sqlite') {
        table = table.modifyEnd(sql`without rowid`);
      }
    }
    await table.execute();
  }
  for (const [name, [table, ...columns]] of Object.entries(INDEXES)) {
    await db.schema.createIndex(name).on(table).columns(columns).execute();
  }
  await createTaskTextIndex(db, dialect);
};
