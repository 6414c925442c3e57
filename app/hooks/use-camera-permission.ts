import { useEffect, useState } from 'react';

import { services } from '@/services/device/services';

type Permission = 'unknown' | 'granted' | 'denied';

/** Looks again whenever the user comes back, perhaps from the system's settings. */
export function useCameraPermission(): Permission {
  const [permission, setPermission] = useState<Permission>('unknown');

  useEffect(() => {
    const { camera, appEvents } = services();
    async function look(): Promise<void> {
      setPermission((await camera.isPermitted()) ? 'granted' : 'denied');
    }
    void look();
    return appEvents.onAppState((state) => state === 'active' && look());
  }, []);

  return permission;
}
