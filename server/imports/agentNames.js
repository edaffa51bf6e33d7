import { readPhoneNumbers } from '../../contract/phoneNumbers.js';
import { notFound } from '../http/errors.js';
import { comparable, quoted, wordsOf } from '../spreadsheets/cells.js';
import { RowFault } from './RowFault.js';

const NOBODY = /^(?:[-–—]*|unassigned|nobody|none|n\/a|null)$/i;

// "Sam", "Sam L" and "Sam W" for Sam Lloyd-Webb, since either part may be used.
// A number is no initial: "Van 1" is not Van 12.
const shortNamesOf = name => {
  const [first, ...others] = name.split(/\s+/).map(comparable);
  const initials = others
    .flatMap(wordsOf)
    .flatMap(word => word.match(/^\p{L}/u) ?? []);
  return new Set(initials.flatMap(initial => [first, `${first} ${initial}`]));
};

const indexBy = (agents, keysOf) => {
  const index = new Map();
  for (const agent of agents) {
    for (const key of keysOf(agent.name)) {
      index.set(key, [...(index.get(key) ?? []), agent]);
    }
  }
  return index;
};

/**
 * The company's agents, as a driver column names them.
 *
 *   named(text)   all whose login ID that is, else whole name, else short name
 *   of(text)      the one who gets the row, or null. With no name, `agentId`
 */
export const readAgentNames = async (db, company, agentId) => {
  const agents = await db
    .selectFrom('agents')
    .select(['id', 'name', 'loginId', 'active', 'availability'])
    .where('companyId', '=', company.id)
    .execute();
  const chosen = agents.find(({ id }) => id === agentId) ?? null;
  if (agentId && !chosen) {
    throw notFound('agent');
  }
  const byLoginId = new Map(agents.map(agent => [agent.loginId, agent]));
  const byName = indexBy(agents, name => [comparable(name)]);
  const byShortName = indexBy(agents, shortNamesOf);

  const named = text => {
    const numbers = /^[+(\d]/.test(text)
      ? readPhoneNumbers(text, company.country)
      : [];
    const agent = [text.toLowerCase(), `+${text}`, numbers[0]?.dial]
      .map(loginId => byLoginId.get(loginId))
      .find(Boolean);
    const name = comparable(text);
    return agent ? [agent] : (byName.get(name) ?? byShortName.get(name) ?? []);
  };

  const onlyActive = (fitting, text) => {
    const active = fitting.filter(agent => agent.active);
    if (active.length === 1) {
      return active[0];
    }
    if (active.length > 1) {
      throw new RowFault(
        `${active.length} agents are called ${quoted(text)}. Write the whole name or the login ID.`,
      );
    }
    throw new RowFault(
      fitting.length > 0
        ? `The agent ${fitting[0].name} is disabled.`
        : `No agent has the name or login ID ${quoted(text)}.`,
    );
  };

  const of = text =>
    NOBODY.test(text)
      ? chosen && onlyActive([chosen])
      : onlyActive(named(text), text);

  return { named, of };
};
