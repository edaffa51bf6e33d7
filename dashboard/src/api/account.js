import { useQuery } from '@tanstack/react-query';
import { ADMIN_KEY, switchAdmin } from './queryClient.js';
import { request } from './request.js';

const fetchAdmin = () =>
  request('GET', '/me').catch(error => {
    if (error.code === 'unauthorized') {
      return null;
    }
    throw error;
  });

// The data is null while nobody is signed in.
export const useAdmin = () =>
  useQuery({ queryKey: ADMIN_KEY, queryFn: fetchAdmin, staleTime: Infinity });

export const signIn = async body =>
  switchAdmin(await request('POST', '/login', { body }));

export const useIsFirstStart = () =>
  useQuery({ queryKey: ['setup'], queryFn: () => request('GET', '/setup') })
    .data?.needed;

export const createFirstCompany = async body =>
  switchAdmin(await request('POST', '/setup', { body }));

export const signOut = async () => {
  await request('POST', '/logout', { body: {} });
  sessionStorage.clear();
  switchAdmin(null);
};

export const changePassword = body => request('PUT', '/password', { body });
