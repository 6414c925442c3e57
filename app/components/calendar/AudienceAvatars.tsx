import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import type { Attendee } from '@/hooks/use-audience';

export function AudienceAvatars({
  audience,
}: {
  readonly audience: readonly Attendee[];
}): ReactNode {
  return (
    <View style={styles.avatars}>
      {audience.map(({ key, member }) => (
        <Avatar key={key} member={member} size={audience.length > 1 ? 24 : 28} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  avatars: {
    maxWidth: 50,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: 2,
  },
});
