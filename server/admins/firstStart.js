import { hashToken, newToken } from '../auth/tokens.js';
import { ApiError } from '../http/errors.js';
import { addCompany } from './accounts.js';

export const needsSetup = async db =>
  !(await db.selectFrom('companies').select('id').limit(1).executeTakeFirst());

// The token is in the fragment, which browsers keep out of requests and logs.
export const issueSetupPath = ({ database }) =>
  database.write(async trx => {
    if (!(await needsSetup(trx))) {
      return null;
    }
    const { token, tokenHash } = newToken();
    await trx.insertInto('setupLinks').values({ tokenHash }).execute();
    return `/dashboard/#setup=${token}`;
  });

const requireLink = async (linksQuery, token) => {
  const links = await linksQuery.execute();
  if (!links.some(link => link.tokenHash === hashToken(token))) {
    throw new ApiError('not_found', 'This link is wrong or was already used');
  }
};

export const completeSetup = async (
  { database, passwords, now },
  { token, password, ...company },
) => {
  // Checked first so that a wrong link costs no hash, then again as it is spent.
  await requireLink(database.db.selectFrom('setupLinks').selectAll(), token);
  const passwordHash = await passwords.hashNew(password);
  await database.write(async trx => {
    await requireLink(trx.deleteFrom('setupLinks').returningAll(), token);
    await addCompany(trx, { ...company, passwordHash }, now());
  });
};
