export const MESSAGES = {
  badCredentials: 'Login ID or password is incorrect',
  accountDisabled: 'Your account is disabled',
  setOfflineByAdmin: 'Your admin set you Offline',
  noConnection: 'No connection',
  forgotPassword: 'Ask your company admin to reset your password.',
  taskChanged: 'This task was changed by your admin',
  taskUpdated: 'Task updated',
  noActiveTasks: 'No tasks assigned. Stay Online to receive new ones.',
  noHistory: 'No completed tasks yet.',
  showingSaved: 'Showing saved tasks. Changes will sync.',
};

// The first toLocaleString loads the locale's data, which takes several frames.
const withCommas = count => (count < 1000 ? count : count.toLocaleString('en'));

export const countOf = (count, noun) =>
  `${withCommas(count)} ${noun}${count === 1 ? '' : 's'}`;
