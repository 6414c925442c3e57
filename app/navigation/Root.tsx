import type { ReactNode } from 'react';

import { Pending } from '@/components/ui/Pending';
import { useHousehold } from '@/stores/household-store';
import { useSession } from '@/stores/session-store';
import { useSetup } from '@/stores/setup-store';
import { sync, useSync } from '@/stores/sync-store';

import { Sections } from './Sections';
import { SetupStack } from './SetupStack';
import { SignInStack } from './SignInStack';

export function Root(): ReactNode {
  const isSignedIn = useSession(({ credentials }) => credentials !== undefined);
  const hasSnapshot = useHousehold(({ snapshot }) => snapshot !== undefined);
  const isSettingUp = useSetup((setup) => setup.isSettingUp);
  const syncFailure = useSync(({ failure }) => failure);

  if (!isSignedIn) return <SignInStack />;
  if (!hasSnapshot) return <Pending query={{ error: syncFailure, refetch: sync }} />;
  return isSettingUp ? <SetupStack /> : <Sections />;
}
