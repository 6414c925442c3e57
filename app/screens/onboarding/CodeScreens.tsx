import { CHILD_CODE_LENGTH, INVITE_LENGTH } from '@pencilled/core/invites';
import type { ReactNode } from 'react';

import { CodePage } from '@/components/onboarding/CodePage';
import type { SignInProps } from '@/constants/onboarding';
import { useNewId } from '@/hooks/use-new-id';
import { readInvitation, signInAsChild, signInByRecoveryCode } from '@/stores/sign-in';

export function JoinScreen({ navigation }: SignInProps<'join'>): ReactNode {
  async function openProfile(code: string): Promise<void> {
    navigation.navigate('profile', { code, invitation: await readInvitation(code) });
  }

  return (
    <CodePage
      kind="invite"
      length={INVITE_LENGTH}
      onSubmit={openProfile}
      onBack={navigation.goBack}
    />
  );
}

export function ChildSignInScreen({ navigation }: SignInProps<'childSignIn'>): ReactNode {
  const claim = useNewId();
  return (
    <CodePage
      kind="child"
      length={CHILD_CODE_LENGTH}
      onSubmit={(code) => signInAsChild(code, claim)}
      onBack={navigation.goBack}
    />
  );
}

export function NewPhoneScreen({ navigation }: SignInProps<'newPhone'>): ReactNode {
  return <CodePage kind="recovery" onSubmit={signInByRecoveryCode} onBack={navigation.goBack} />;
}
