import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { type Tone, TYPE } from '@/constants/theme';
import { useColours } from '@/hooks/use-theme';

interface Props extends TextProps {
  readonly variant?: keyof typeof TYPE;
  readonly tone?: Tone;
}

export function Text({ variant = 'body', tone = 'text', style, ...props }: Props): ReactNode {
  const color = useColours()[tone];
  return <NativeText {...props} style={[TYPE[variant], { color }, style]} />;
}
