import MaterialIcon from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';

import type { Tone } from '@/constants/theme';
import { useColours } from '@/hooks/use-theme';

export type IconName = keyof typeof MaterialIcon.glyphMap;

interface Props {
  readonly name: IconName;
  readonly size?: number;
  readonly tone?: Tone;
}

/** Decoration only: the control or row around it carries the label. */
export function Icon({ name, size = 24, tone = 'muted' }: Props): ReactNode {
  return <MaterialIcon name={name} size={size} color={useColours()[tone]} aria-hidden />;
}
