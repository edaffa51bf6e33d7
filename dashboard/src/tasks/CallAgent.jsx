import { useAgent } from '../api/agents.js';

// Gives the agent's number if their login ID is one.
export const CallAgent = ({ agentId, agentName }) => {
  const loginId = useAgent(agentId).data?.loginId;
  return (
    <>
      Call <bdi>{agentName}</bdi>{' '}
      {loginId && !loginId.includes('@') && (
        <>
          on <a href={`tel:${loginId}`}>{loginId}</a>{' '}
        </>
      )}
      if it cannot wait.
    </>
  );
};
