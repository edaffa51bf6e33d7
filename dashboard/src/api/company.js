import { useQuery } from '@tanstack/react-query';
import { ADMIN_KEY, queryClient } from './queryClient.js';
import { request } from './request.js';

const COMPANY_KEY = ['company'];
const ADMINS_KEY = ['admins'];

export const useCompany = () =>
  useQuery({
    queryKey: COMPANY_KEY,
    queryFn: () => request('GET', '/company'),
  });

export const editCompany = async body => {
  const company = await request('PATCH', '/company', { body });
  queryClient.setQueryData(COMPANY_KEY, company);
  queryClient.invalidateQueries({ queryKey: ADMIN_KEY });
  return company;
};

export const useAdmins = () =>
  useQuery({
    queryKey: ADMINS_KEY,
    queryFn: async () => (await request('GET', '/admins')).admins,
  });

// The list is read again after a failure too, as only the reply may be lost.
const changeAdmins = (...call) =>
  request(...call).finally(() => {
    queryClient.invalidateQueries({ queryKey: ADMINS_KEY });
  });

export const addAdmin = body => changeAdmins('POST', '/admins', { body });

export const removeAdmin = id => changeAdmins('DELETE', `/admins/${id}`);
