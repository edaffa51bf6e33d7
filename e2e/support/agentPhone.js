import { bodyOf } from '../../server/testing/index.js';

// An agent who works through the API, for tests that are about the dashboard.
export const addPhone = async (company, { online = true, ...fields } = {}) => {
  const agent = await company.signedInAgent(fields);
  if (online) {
    await bodyOf(agent.setAvailability('online'));
  }
  return {
    ...agent,
    profile: () => bodyOf(agent.get('/agent')),
    receiveTask: task => company.addTask({ agentId: agent.id, ...task }),
  };
};
