import { MADE_UP } from '../world/simulatedLink.js';

// Each must strike on at least one day in twenty.
const FAULTS = [
  ...Object.keys(MADE_UP),
  'down',
  'silent',
  'lost request',
  'late request',
  'doubled request',
  'lost reply',
  'late reply',
  'long run of 5xx',
  'slow link',
  'buffering proxy',
  'drop in mid-body',
  'blocked stream',
  'suspended app',
  'kill',
  'kill between writes',
  'full disk',
  'clock jump',
  'server restart',
  'restore',
  'token expiry',
  'session ended by admin',
  'admin sets Offline',
  'remarks edit',
  'address edit',
  'cancel',
  'reassign',
  'reassign and back',
  'second agent on the phone',
  'second phone',
  'problem',
  'unstart',
  'last choice checked',
  'record checked',
];

export const tallyFaults = days =>
  FAULTS.map(fault => ({
    fault,
    times: days.reduce((sum, { counts }) => sum + (counts[fault] ?? 0), 0),
    days: days.filter(({ counts }) => counts[fault]).length,
  }));

export const tooRare = days =>
  tallyFaults(days)
    .filter(row => row.days * 20 < days.length)
    .map(row => row.fault);

export const describeFailures = days =>
  days
    .filter(day => day.violations.length > 0)
    .map(
      ({ seed, violations: [{ check, detail }] }) =>
        `Seed ${seed} broke "${check}": ${detail}`,
    );
