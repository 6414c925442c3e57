import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { ROW_HEIGHT, TOUCH_TARGET } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

export interface TickRowControls {
  readonly isSelected?: boolean;
  /** Left out for someone who may only read the line. */
  readonly onTick?: () => void;
  readonly onPress?: () => void;
}

interface Props extends TickRowControls, PropsWithChildren {
  readonly text: string;
  readonly done: boolean;
  readonly trailing?: ReactNode;
}

/** The box and the words are separate controls, so that a screen reader reaches both. */
export function TickRow(props: Props): ReactNode {
  const { text, done, isSelected, onTick, onPress, trailing, children } = props;
  const styles = useStyles();

  const words = (
    <>
      <Text variant="strong" tone={done ? 'muted' : 'text'} style={done && styles.struck}>
        {text}
      </Text>
      {children}
    </>
  );

  return (
    <View style={isSelected && styles.selected}>
      <View style={styles.line}>
        {onTick ? (
          <Touchable
            role="checkbox"
            aria-label={text}
            aria-checked={done}
            onPress={onTick}
            style={styles.box}
          >
            <Icon
              name={done ? 'checkbox-marked' : 'checkbox-blank-outline'}
              size={26}
              tone={done ? 'accent' : 'muted'}
            />
          </Touchable>
        ) : (
          <View style={styles.box}>
            <Icon name="bell-outline" />
          </View>
        )}
        {onPress ? (
          <Touchable aria-selected={isSelected} onPress={onPress} style={styles.words}>
            {words}
          </Touchable>
        ) : (
          <View style={styles.words}>{words}</View>
        )}
        {trailing}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    marginHorizontal: 16,
    borderBottomWidth: 1,
    borderBottomColor: colours.line,
  },
  box: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: -11,
  },
  words: { flex: 1, minHeight: ROW_HEIGHT - 1, justifyContent: 'center', paddingVertical: 8 },
  struck: { textDecorationLine: 'line-through' },
  selected: { backgroundColor: colours.accentWash },
}));
