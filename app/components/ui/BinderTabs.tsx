import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { BAR_TEXT_SCALE, RADIUS, TOUCH_TARGET } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

import type { Choice } from './Choices';
import { Dot } from './Dot';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  readonly tabs: readonly Choice<Value>[];
  readonly value: Value;
  readonly onChange: (value: Value) => void;
}

export function BinderTabs<Value>({ tabs, value, onChange }: Props<Value>): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      role="tablist"
      style={styles.tabs}
    >
      {tabs.map((tab) => {
        const isOpen = tab.value === value;
        return (
          <Touchable
            key={String(tab.value)}
            role="tab"
            aria-selected={isOpen}
            onPress={() => onChange(tab.value)}
            style={[styles.tab, isOpen && styles.open]}
          >
            {tab.colour && <Dot colour={tab.colour} />}
            <Text
              variant={isOpen ? 'control' : 'secondary'}
              tone={isOpen ? 'text' : 'muted'}
              maxFontSizeMultiplier={BAR_TEXT_SCALE}
            >
              {tab.label}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = themedStyles((colours) => ({
  tabs: { flexGrow: 0, flexShrink: 0, marginHorizontal: 8 },
  tab: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingTop: 3,
    borderTopLeftRadius: RADIUS.page,
    borderTopRightRadius: RADIUS.page,
    borderBottomWidth: 3,
    borderBottomColor: colours.clear,
  },
  open: { backgroundColor: colours.page, borderBottomColor: colours.accent },
}));
