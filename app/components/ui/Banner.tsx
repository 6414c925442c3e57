import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, type WashTone } from '@/constants/theme';
import { useColours } from '@/hooks/use-theme';

import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  readonly icon: IconName;
  readonly text: string;
  readonly tone?: WashTone;
  readonly actions?: readonly ButtonProps[];
}

/** Something to know, standing in the page beside what it is about. */
export function Banner({ icon, text, tone = 'accent', actions = [] }: Props): ReactNode {
  const backgroundColor = useColours()[`${tone}Wash`];
  return (
    <View style={[styles.banner, { backgroundColor }]}>
      <View style={styles.message}>
        <Icon name={icon} size={20} tone={tone} />
        <Text
          variant="secondary"
          role={tone === 'danger' ? 'alert' : undefined}
          style={styles.text}
        >
          {text}
        </Text>
      </View>
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map((action) => (
            <Button key={action.label} kind="plain" {...action} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { padding: 12, borderRadius: RADIUS.button },
  message: { flexDirection: 'row', gap: 12 },
  text: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: 8,
    marginBottom: -8,
  },
});
