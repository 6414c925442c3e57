import type { Member } from '@pencilled/core/members';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChildSheet } from '@/components/family/ChildSheet';
import { MemberRow } from '@/components/family/MemberRow';
import { FormPage } from '@/components/onboarding/FormPage';
import { Block } from '@/components/ui/Block';
import type { ButtonProps } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useSetupStep } from '@/hooks/use-setup-step';
import { useChildren } from '@/hooks/use-snapshot';

export function ChildrenScreen(): ReactNode {
  const { t } = useTranslation();
  const { header, goOn } = useSetupStep();
  const children = useChildren();
  const [sheet, setSheet] = useState<{ child?: Member }>();
  const add = (): void => setSheet({});

  const beforeFirstChild: ButtonProps[] = [
    { icon: 'plus', label: t('family.add.child.title'), onPress: add },
    { kind: 'quiet', label: t('common.notNow'), onPress: goOn },
  ];
  const afterFirstChild: ButtonProps[] = [
    { label: t('common.continue'), onPress: goOn },
    { kind: 'outline', icon: 'plus', label: t('account.setup.children.addAnother'), onPress: add },
  ];

  return (
    <FormPage
      {...header}
      heading={t('account.setup.children.heading')}
      actions={children.length > 0 ? afterFirstChild : beforeFirstChild}
    >
      <Block>
        <Text>{t('account.setup.children.text')}</Text>
      </Block>
      {children.map((child) => (
        <MemberRow key={child.id} member={child} onPress={() => setSheet({ child })} />
      ))}
      {sheet && <ChildSheet child={sheet.child} onClose={() => setSheet(undefined)} />}
    </FormPage>
  );
}
