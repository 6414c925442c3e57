import type { ReactNode } from 'react';

import { themedStyles } from '@/hooks/use-theme';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  readonly label: string;
  readonly onPress: () => void;
}

const SIZE = 56;

/** A list's one main action, floating in the corner of its page. */
export function AddButton({ label, onPress }: Props): ReactNode {
  return (
    <Touchable aria-label={label} onPress={onPress} style={useStyles().button}>
      <Icon name="plus" size={28} tone="onAccent" />
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  button: {
    position: 'absolute',
    right: 16,
    bottom: 16,
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SIZE / 2,
    backgroundColor: colours.accent,
    boxShadow: `0 3px 8px ${colours.scrim}`,
  },
}));
