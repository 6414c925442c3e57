import type { Member } from '@pencilled/core/members';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { useStanding } from '@/hooks/use-standing';
import { useSnapshot } from '@/hooks/use-snapshot';
import { joinDetails } from '@/utils/names';

interface Props {
  readonly member: Member;
  readonly isSelected?: boolean;
  readonly onPress: () => void;
}

export function MemberRow({ member, ...row }: Props): ReactNode {
  const { t } = useTranslation();
  const isMe = useSnapshot(({ me }) => me.id === member.id);
  const standing = useStanding(member);

  return (
    <Row
      {...row}
      leading={<Avatar member={member} size={36} />}
      title={member.displayName}
      subtitle={joinDetails(standing, member.classes[0])}
      trailing={isMe && <Badge tone="accent" label={t('family.member.me')} />}
    />
  );
}
