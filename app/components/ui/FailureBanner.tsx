import type { ReactNode } from 'react';

import { failureText } from '@/utils/failure';

import { Banner } from './Banner';

/** Says why something was not done. With no error it draws nothing. */
export function FailureBanner({ error }: { readonly error: unknown }): ReactNode {
  if (!error) return null;
  return <Banner tone="danger" icon="alert-circle-outline" text={failureText(error)} />;
}
