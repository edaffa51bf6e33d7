import { bodyOf } from '../../server/testing/index.js';

// An agent who works through the API, for tests that are about the dashboard.
export const addPhone = async (company, { online = true, ...fields } = {}) => {
  const agent = await company.signedInAgent(fields);
  if (online) {
    await bodyOf(agent.setAvailability('online'));
  }
  const profile = () => bodyOf(agent.get('/agent'));
  return {
    ...agent,
    profile,
    receiveTask: task => company.addTask({ agentId: agent.id, ...task }),
    // Reports that the phone has caught up with everything.
    checkIn: async unsent => {
      const { seq } = await profile();
      await bodyOf(
        agent.post('/agent/check-in', { waiting: 0, ...unsent, seq }),
      );
    },
  };
};
