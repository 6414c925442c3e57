import { type AdultRole, adultRoleSchema } from '@pencilled/core/members';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

interface Props {
  readonly value: AdultRole | undefined;
  readonly onChange: (role: AdultRole) => void;
}

/** The adult roles, each with what it opens. */
export function RoleField({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View role="radiogroup" style={styles.roles}>
      {adultRoleSchema.options.map((role) => (
        <Touchable
          key={role}
          role="radio"
          aria-checked={role === value}
          onPress={() => onChange(role)}
          style={[styles.role, role === value && styles.chosen]}
        >
          {role === value ? (
            <Icon name="radiobox-marked" tone="accent" />
          ) : (
            <Icon name="radiobox-blank" />
          )}
          <View style={styles.words}>
            <Text variant="strong">{t(`common.roles.${role}`)}</Text>
            <Text variant="secondary" tone="muted">
              {t(`family.roles.${role}`)}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  roles: { gap: 8 },
  role: {
    flexDirection: 'row',
    gap: 12,
    padding: 12,
    borderWidth: 1.5,
    borderColor: colours.line,
    borderRadius: RADIUS.button,
  },
  chosen: { borderColor: colours.accent, backgroundColor: colours.accentWash },
  words: { flex: 1 },
}));
