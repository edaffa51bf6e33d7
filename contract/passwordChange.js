// Wraps send(passwords, idempotencyKey). Trying a failed change again reuses its
// key, so one whose reply was lost ends as made. Nothing is kept after success.
export const createPasswordChange = ({ send, newKey }) => {
  let last = {};
  return async passwords => {
    if (
      passwords.currentPassword !== last.currentPassword ||
      passwords.newPassword !== last.newPassword
    ) {
      last = { ...passwords, key: newKey() };
    }
    await send(passwords, last.key);
    last = {};
  };
};
