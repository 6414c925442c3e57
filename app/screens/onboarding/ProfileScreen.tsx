import { type NameAndColour, nameAndColourSchema } from '@pencilled/core/members';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProfileFields } from '@/components/family/ProfileFields';
import { FormPage } from '@/components/onboarding/FormPage';
import { Banner } from '@/components/ui/Banner';
import { Block } from '@/components/ui/Block';
import type { SignInProps } from '@/constants/onboarding';
import { useNewId } from '@/hooks/use-new-id';
import { useZodForm } from '@/hooks/use-zod-form';
import { joinHousehold } from '@/stores/sign-in';

export function ProfileScreen({ navigation, route }: SignInProps<'profile'>): ReactNode {
  const { t } = useTranslation();
  const { code, invitation } = route.params;
  const form = useZodForm(nameAndColourSchema, invitation);
  const claim = useNewId();
  const joining = useMutation({
    mutationFn: (profile: NameAndColour) => joinHousehold({ ...profile, code, claim }),
  });
  const submit = (): void => void form.handleSubmit((profile) => joining.mutate(profile))();

  return (
    <FormPage
      title={t('account.profile.title')}
      heading={invitation.householdName}
      subtitle={t(`account.profile.invitedAs.${invitation.role}`)}
      error={joining.error}
      actions={[{ label: t('account.profile.join'), isBusy: joining.isPending, onPress: submit }]}
      onBack={navigation.goBack}
    >
      <Block>
        <ProfileFields control={form.control} />
        <Banner
          icon="eye-outline"
          text={t('account.profile.role', {
            role: t(`common.roles.${invitation.role}`),
            allows: t(`family.roles.${invitation.role}`),
          })}
        />
      </Block>
    </FormPage>
  );
}
