import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import { useColours } from '@/hooks/use-theme';

import { Row } from './Row';

interface Props {
  readonly title: string;
  readonly subtitle?: string;
  readonly value: boolean;
  readonly onChange: (value: boolean) => void;
  readonly disabled?: boolean;
}

export function SwitchRow({ title, subtitle, value, onChange, disabled }: Props): ReactNode {
  const colours = useColours();
  const control = (
    <Switch
      aria-label={title}
      value={value}
      disabled={disabled}
      onValueChange={onChange}
      thumbColor={colours.onDarkroom}
      trackColor={{ true: colours.accent, false: colours.outline }}
    />
  );
  return <Row title={title} subtitle={subtitle} trailing={control} />;
}
