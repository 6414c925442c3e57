import { type Member, type NameAndColour, nameAndColourSchema } from '@pencilled/core/members';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/form/FormSheet';
import { useMembers, useSnapshot } from '@/hooks/use-snapshot';
import { useZodForm } from '@/hooks/use-zod-form';
import { saveOwnProfile, saveProfile } from '@/stores/family';

import { ProfileFields } from './ProfileFields';

interface Props {
  readonly member: Member;
  readonly onClose: () => void;
}

export function ProfileSheet({ member, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const isMe = useSnapshot(({ me }) => me.id === member.id);
  const others = useMembers().filter(({ id }) => id !== member.id);
  const form = useZodForm(nameAndColourSchema, member);
  const [before] = useState(member);

  function save(profile: NameAndColour): Promise<void> {
    const edit = { ...profile, before };
    return isMe ? saveOwnProfile(edit) : saveProfile(member.id, edit);
  }

  return (
    <FormSheet title={t('family.profile.edit')} form={form} onSave={save} onClose={onClose}>
      <ProfileFields control={form.control} others={others} />
    </FormSheet>
  );
}
