import { labelOfProblem } from '../../../../contract/taskStates.js';
import { formatWorkTime } from './DoneAt.jsx';

export const Problem = ({ problem }) => (
  <div>
    <b>{labelOfProblem(problem)}</b>
    <div className="note">
      {formatWorkTime(problem)} · <bdi>{problem.agentName}</bdi>
    </div>
    <bdi className="typed">{problem.note}</bdi>
  </div>
);
