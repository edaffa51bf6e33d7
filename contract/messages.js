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

export const countOf = (count, noun) =>
  `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;
