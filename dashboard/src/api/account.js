import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { createPasswordChange } from '../../../contract/passwordChange.js';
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

export const useSetup = () =>
  useQuery({ queryKey: ['setup'], queryFn: () => request('GET', '/setup') });

export const createFirstCompany = async body =>
  switchAdmin(await request('POST', '/setup', { body }));

export const signOut = async () => {
  await request('POST', '/logout', { body: {} });
  sessionStorage.clear();
  switchAdmin(null);
};

export const useChangePassword = () =>
  useState(() =>
    createPasswordChange({
      newKey: () => crypto.randomUUID(),
      send: (body, key) =>
        request('PUT', '/password', {
          body,
          headers: { 'Idempotency-Key': key },
        }),
    }),
  )[0];
