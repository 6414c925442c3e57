import { useEffect, useState } from 'react';

import { services } from '@/services/device/services';

type Permission = 'asking' | 'granted' | 'denied';

/** Asks once, then looks again whenever the user comes back, perhaps from the system's settings. */
export function useCameraPermission(): Permission {
  const [permission, setPermission] = useState<Permission>('asking');

  useEffect(() => {
    const { camera, appEvents } = services();
    const note = (isGranted: boolean): void => setPermission(isGranted ? 'granted' : 'denied');
    void camera.requestPermission().then(note);
    return appEvents.onAppState((state) => state === 'active' && camera.isPermitted().then(note));
  }, []);

  return permission;
}
