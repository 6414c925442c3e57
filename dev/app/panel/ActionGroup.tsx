import type { ReactNode } from 'react';

import { Block } from '@/components/ui/Block';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { SectionLabel } from '@/components/ui/SectionLabel';

import type { PanelAction } from './actions';

interface Props {
  readonly label: string;
  readonly actions: readonly PanelAction[];
  readonly onPress: (action: PanelAction) => void;
}

export function ActionGroup({ label, actions, onPress }: Props): ReactNode {
  return (
    <>
      <SectionLabel label={label} />
      <Block>
        <ButtonRow>
          {actions.map((action) => (
            <Button
              key={action.label}
              kind="outline"
              label={action.label}
              onPress={() => onPress(action)}
            />
          ))}
        </ButtonRow>
      </Block>
    </>
  );
}
