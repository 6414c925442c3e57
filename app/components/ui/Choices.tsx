import type { ReactNode } from 'react';

import { RADIUS, TOUCH_TARGET } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

import { ButtonRow } from './ButtonRow';
import { Dot } from './Dot';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Choice<Value> {
  readonly value: Value;
  readonly label: string;
  readonly colour?: string;
}

interface Props<Value> {
  /** `radio` when one is chosen, `checkbox` when several may be. */
  readonly role: 'radio' | 'checkbox';
  readonly choices: readonly Choice<Value>[];
  readonly chosen: readonly Value[];
  readonly onPress: (value: Value) => void;
}

export function Choices<Value>({ role, choices, chosen, onPress }: Props<Value>): ReactNode {
  const styles = useStyles();
  return (
    <ButtonRow>
      {choices.map(({ value, label, colour }) => {
        const isChosen = chosen.includes(value);
        return (
          <Touchable
            key={String(value)}
            role={role}
            aria-checked={isChosen}
            onPress={() => onPress(value)}
            style={[styles.choice, isChosen && styles.chosen]}
          >
            {colour && <Dot colour={colour} />}
            <Text variant={isChosen ? 'control' : 'secondary'} style={styles.label}>
              {label}
            </Text>
            {isChosen && role === 'checkbox' && <Icon name="check" size={16} tone="text" />}
          </Touchable>
        );
      })}
    </ButtonRow>
  );
}

const useStyles = themedStyles((colours) => ({
  choice: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 12,
    borderWidth: 1.5,
    borderColor: colours.line,
    borderRadius: RADIUS.chip,
    backgroundColor: colours.page,
  },
  chosen: { borderColor: colours.accent, backgroundColor: colours.accentWash },
  label: { flexShrink: 1 },
}));
