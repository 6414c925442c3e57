import type { ChildLogin } from '@pencilled/core/accounts';
import { wallClockAt } from '@pencilled/core/days';
import type { Member } from '@pencilled/core/members';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmWorkSheet } from '@/components/ui/ConfirmWorkSheet';
import { LoadFailedBanner } from '@/components/ui/LoadFailedBanner';
import { SheetRow } from '@/components/ui/SheetRow';
import { useChildLogins } from '@/hooks/use-family';
import { useFormatDay } from '@/hooks/use-days';
import { useMember, useSnapshot } from '@/hooks/use-snapshot';
import { endChildLogin, signOutChild } from '@/stores/family';
import { joinDetails } from '@/utils/names';

interface Props {
  readonly child: Member;
}

function LoginRow({ child, login }: Props & { readonly login: ChildLogin }): ReactNode {
  const { t } = useTranslation();
  const formatDay = useFormatDay();
  const timeZone = useSnapshot(({ household }) => household.timeZone);
  const maker = useMember(login.admittedBy)?.displayName ?? t('common.formerMember');
  const { day, time } = wallClockAt(new Date(login.createdAt), timeZone);

  return (
    <SheetRow
      icon="login"
      title={t('family.logins.made', { day: formatDay(day, 'date') })}
      subtitle={joinDetails(time, t('family.logins.codeFrom', { name: maker }))}
      sheet={(close) => (
        <ConfirmWorkSheet
          title={t('family.logins.endTitle')}
          text={t('family.logins.endText', { name: child.displayName })}
          confirm={{ label: t('family.logins.end') }}
          work={() => endChildLogin(login.id)}
          onClose={close}
        />
      )}
    />
  );
}

/** Each time that a code signed this child in, and the ways to undo that. */
export function ChildLogins({ child }: Props): ReactNode {
  const { t } = useTranslation();
  const query = useChildLogins(child.id);

  if (!query.data) return <LoadFailedBanner query={query} text={t('family.logins.loadFailed')} />;
  if (query.data.length === 0) return null;
  return (
    <>
      {query.data.map((login) => (
        <LoginRow key={login.id} child={child} login={login} />
      ))}
      <SheetRow
        icon="cellphone-off"
        title={t('family.access.signOut')}
        subtitle={t('family.access.signOutWhen')}
        sheet={(close) => (
          <ConfirmWorkSheet
            title={t('family.access.signOutTitle')}
            text={t('family.access.signOutText', { name: child.displayName })}
            confirm={{ label: t('account.signOut.confirm') }}
            work={() => signOutChild(child.id)}
            onClose={close}
          />
        )}
      />
    </>
  );
}
