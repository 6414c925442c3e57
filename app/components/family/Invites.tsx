import type { IssuedCode } from '@pencilled/core/invites';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmWorkSheet } from '@/components/ui/ConfirmWorkSheet';
import { Icon } from '@/components/ui/Icon';
import { LoadFailedBanner } from '@/components/ui/LoadFailedBanner';
import { Row } from '@/components/ui/Row';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SheetRow } from '@/components/ui/SheetRow';
import { useIssuedCodes } from '@/hooks/use-family';
import { useFormatInstant } from '@/hooks/use-format-instant';
import { useMember } from '@/hooks/use-snapshot';
import { revokeCode } from '@/stores/family';
import { joinDetails } from '@/utils/names';

function InviteRow({ invite }: { readonly invite: IssuedCode }): ReactNode {
  const { t } = useTranslation();
  const formatInstant = useFormatInstant();
  const name = useMember(invite.memberId)?.displayName ?? '';
  const maker = useMember(invite.createdBy)?.displayName;
  const title = t(`family.invite.for.${invite.role}`, { name });

  if (invite.usedAt) {
    const day = formatInstant(invite.usedAt, 'dayAndMonth');
    return (
      <Row
        leading={<Icon name="check-circle-outline" tone="good" />}
        title={title}
        subtitle={t('family.invite.joined', { name, day })}
      />
    );
  }

  const day = formatInstant(invite.expiresAt, 'dayAndMonth');
  return (
    <SheetRow
      icon="email-outline"
      title={title}
      subtitle={joinDetails(
        maker && t('family.invite.madeBy', { name: maker }),
        t('family.invite.until', { day }),
      )}
      sheet={(close) => (
        <ConfirmWorkSheet
          title={t('family.invite.revokeTitle')}
          text={t('family.invite.revokeText')}
          confirm={{ label: t('family.invite.revoke') }}
          work={() => revokeCode(invite.id)}
          onClose={close}
        />
      )}
    />
  );
}

/** The invites that are still open, and who joined with the others. */
export function Invites(): ReactNode {
  const { t } = useTranslation();
  const query = useIssuedCodes();
  const invites = query.data?.filter(({ kind }) => kind === 'invite');

  if (!invites) return <LoadFailedBanner query={query} text={t('family.invite.loadFailed')} />;
  if (invites.length === 0) return null;
  return (
    <>
      <SectionLabel label={t('family.invite.list')} />
      {invites.map((invite) => (
        <InviteRow key={invite.id} invite={invite} />
      ))}
    </>
  );
}
