import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

import { Dot } from './Dot';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  readonly label: string;
  readonly colour?: string;
  readonly icon?: IconName;
}

/** Names a member or a record. */
export function Chip({ label, colour, icon }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.chip}>
      {colour && <Dot colour={colour} />}
      {icon && <Icon name={icon} size={16} />}
      <Text variant="secondary" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  chip: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderWidth: 1,
    borderColor: colours.line,
    borderRadius: RADIUS.chip,
    backgroundColor: colours.page,
  },
  label: { flexShrink: 1 },
}));
