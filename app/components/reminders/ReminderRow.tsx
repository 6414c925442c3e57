import type { Reminder } from '@pencilled/core/reminders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { ROW_HEIGHT, TOUCH_TARGET } from '@/constants/theme';
import { useDueWords } from '@/hooks/use-due-words';
import { themedStyles } from '@/hooks/use-theme';

interface Props {
  readonly reminder: Reminder;
  readonly isSelected?: boolean;
  /** Left out for someone who may only read the reminder. */
  readonly onTick?: () => void;
  readonly onPress?: () => void;
}

/** The box and the words are separate controls, so that a screen reader reaches both. */
export function ReminderRow({ reminder, isSelected, onTick, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const dueWords = useDueWords();
  const { text, done } = reminder;

  const words = (
    <>
      <Text variant="strong" tone={done ? 'muted' : 'text'} style={done && styles.struck}>
        {text}
      </Text>
      <Text variant="secondary" tone="muted">
        {dueWords(reminder)}
      </Text>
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
        {done && !onTick && <Badge tone="good" label={t('reminders.done')} />}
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
