import type { Member } from '@pencilled/core/members';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColours } from '@/hooks/use-theme';
import { initialOf } from '@/utils/names';

import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  /** Left out, it stands for the whole family. */
  readonly member?: Pick<Member, 'displayName' | 'colour'>;
  readonly size?: number;
}

export function Avatar({ member, size = 28 }: Props): ReactNode {
  const { wholeFamily } = useColours();
  const disc = { width: size, height: size, backgroundColor: member?.colour ?? wholeFamily };

  return (
    <View aria-hidden style={[styles.avatar, disc]}>
      {member ? (
        <Text
          variant="smallStrong"
          tone="onMember"
          allowFontScaling={false}
          style={{ fontSize: Math.max(12, size * 0.45), lineHeight: size }}
        >
          {initialOf(member.displayName)}
        </Text>
      ) : (
        <Icon name="home" size={size * 0.6} tone="onMember" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: '50%' },
});
