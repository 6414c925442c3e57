import type { Invitation } from '@pencilled/core/invites';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type SignInParams = {
  welcome: undefined;
  createHousehold: undefined;
  join: undefined;
  profile: { code: string; invitation: Invitation };
  childSignIn: undefined;
  newPhone: undefined;
};
export type SignInProps<Name extends keyof SignInParams> = NativeStackScreenProps<
  SignInParams,
  Name
>;

export const SETUP_STEPS = ['consent', 'children', 'recoveryCode'] as const;
export type SetupStep = (typeof SETUP_STEPS)[number];
export type SetupParams = Record<SetupStep, undefined>;
