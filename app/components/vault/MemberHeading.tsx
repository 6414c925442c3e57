import type { Member } from '@pencilled/core/members';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';

interface Props extends PropsWithChildren {
  readonly member: Member;
}

/** Stands over the rows that belong to one member. Children stand at the right. */
export function MemberHeading({ member, children }: Props): ReactNode {
  return (
    <View style={styles.heading}>
      <Avatar member={member} />
      <Text role="heading" style={styles.name}>
        {member.displayName}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginHorizontal: 16,
    marginTop: 16,
    marginBottom: 4,
  },
  name: { flex: 1, fontWeight: '700' },
});
