import { publishProfile } from '../agents/profile.js';
import { updater } from '../database/prepared.js';

const updateCompany = updater('companies');

const selectCompany = (db, id) =>
  db
    .selectFrom('companies')
    .select(['id', 'name', 'phone', 'country'])
    .where('id', '=', id);

export const readCompany = (db, id) => selectCompany(db, id).executeTakeFirst();

export const editCompany = async (trx, id, edit) => {
  const company = {
    ...(await selectCompany(trx, id).forNoKeyUpdate().executeTakeFirst()),
    ...edit,
  };
  await updateCompany(trx, company);
  const agents = await trx
    .selectFrom('agents')
    .select(['id', 'companyId'])
    .where('companyId', '=', id)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  for (const agent of agents) {
    await publishProfile(trx, agent);
  }
  return company;
};
