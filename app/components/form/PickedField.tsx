import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { TOUCH_TARGET } from '@/constants/theme';

import { Field, type FieldProps, useBoxStyles } from './Field';

interface Props extends FieldProps, PropsWithChildren {
  readonly icon: IconName;
  /** The value in words, or null when none is picked. */
  readonly text: string | null;
  readonly placeholder?: string;
  readonly isOpen?: boolean;
  readonly onPress: () => void;
  readonly onClear?: () => void;
}

/** A field whose value is picked and never typed. Its picker is its child. */
export function PickedField(props: Props): ReactNode {
  const { icon, text, placeholder, isOpen, onPress, onClear, children, ...field } = props;
  const { t } = useTranslation();
  const box = useBoxStyles();
  const shown = text ?? placeholder ?? t('common.form.choose');
  const canClear = onClear && text !== null;

  function open(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field {...field}>
      <View>
        <Touchable
          aria-label={field.label}
          aria-valuetext={shown}
          onPress={open}
          style={[box.box, styles.value, isOpen && box.active, Boolean(field.error) && box.wrong]}
        >
          <Icon name={icon} size={20} />
          <Text tone={text ? 'text' : 'muted'} style={[styles.text, canClear && styles.clearable]}>
            {shown}
          </Text>
        </Touchable>
        {canClear && (
          <View style={styles.clear}>
            <IconButton
              icon="close"
              label={t('common.form.clear', { field: field.label })}
              onPress={onClear}
            />
          </View>
        )}
      </View>
      {children}
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  text: { flex: 1 },
  clearable: { marginRight: TOUCH_TARGET - 16 },
  clear: { position: 'absolute', top: 0, right: 0, bottom: 0, justifyContent: 'center' },
});
