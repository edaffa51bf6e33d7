import { useQuery } from '@tanstack/react-query';
import { request } from './request.js';

const DISK_CHECK_MS = 10 * 60_000;

export const useDisk = () =>
  useQuery({
    queryKey: ['disk'],
    queryFn: () => request('GET', '/disk'),
    refetchInterval: DISK_CHECK_MS,
  });

export const usePhotoSpace = () =>
  useQuery({
    queryKey: ['photoSpace'],
    queryFn: () => request('GET', '/company/photos'),
  });
