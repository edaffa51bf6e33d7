// What the two drivers' and the system's error codes mean.
const matching = pattern => error => pattern.test(error.code ?? error.message);

export const isDuplicate = matching(/^(SQLITE_CONSTRAINT_UNIQUE|23505)$/);
export const isDiskFull = matching(/^(ENOSPC|EDQUOT|SQLITE_FULL|53100)$/);
export const isUnreachable = matching(
  /^(SQLITE_BUSY|ECONN|EHOST|ENET|ENOTFOUND|EAI_|EPIPE|ETIMEDOUT|08...$|57P0.$|53300$|40P01$|Connection terminated|Client has encountered a connection error|timeout exceeded)/,
);
