import { useState } from 'react';

import { services } from '@/services/device/services';

/** An id for the record that a form adds. It stays the same, so a second try doubles nothing. */
export function useNewId(): string {
  const [id] = useState(() => services().phone.randomId());
  return id;
}
