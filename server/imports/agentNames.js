import { readPhoneNumbers } from '../../contract/phoneNumbers.js';
import { notFound } from '../http/errors.js';
import { comparable, quoted } from '../spreadsheets/cells.js';
import { RowFault } from './RowFault.js';

const NOBODY = /^(?:[-–—]*|unassigned|nobody|none|n\/a|null)$/i;

/**
 * The company's agents, as a driver column names them.
 *
 *   named(text)   all whose name or login ID that is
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
  const byName = new Map();
  for (const agent of agents) {
    const key = comparable(agent.name);
    byName.set(key, [...(byName.get(key) ?? []), agent]);
  }

  const named = text => {
    const numbers = /^[+(\d]/.test(text)
      ? readPhoneNumbers(text, company.country)
      : [];
    const agent = [text.toLowerCase(), `+${text}`, numbers[0]?.dial]
      .map(loginId => byLoginId.get(loginId))
      .find(Boolean);
    return agent ? [agent] : (byName.get(comparable(text)) ?? []);
  };

  const onlyActive = (fitting, text) => {
    const active = fitting.filter(agent => agent.active);
    if (active.length === 1) {
      return active[0];
    }
    if (active.length > 1) {
      throw new RowFault(
        `${active.length} agents are called ${quoted(text)}. Write the login ID instead.`,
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
