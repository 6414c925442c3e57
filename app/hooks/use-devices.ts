import { type Device, deviceSchema } from '@pencilled/core/accounts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from '@/services/api';

export function useDevices(): UseQueryResult<Device[]> {
  return useQuery({
    queryKey: ['devices'],
    queryFn: () => api.get('/devices', deviceSchema.array()),
    // Signing out goes by this list, so an old one is never shown.
    gcTime: 0,
  });
}
