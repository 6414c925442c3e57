import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, TextInput, View, type ViewStyle } from 'react-native';

import { AssistantGateSheet } from '@/components/gate/AssistantGateSheet';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { PAGE_MARGIN } from '@/constants/layout';
import { TOUCH_TARGET, TYPE } from '@/constants/theme';
import { themedStyles, useColours, useScheme } from '@/hooks/use-theme';
import type { Writing } from '@/hooks/use-writing';
import { noteActivity } from '@/stores/lock-store';

interface Props extends PropsWithChildren {
  readonly writing: Writing;
  readonly label: string;
  readonly placeholder: string;
  readonly onType?: () => void;
  readonly style: StyleProp<ViewStyle>;
}

/** The line on the desk under a chat's page. Its children stand before the field. */
export function Composer(props: Props): ReactNode {
  const { writing, label, placeholder, onType, style, children } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const colours = useColours();
  const scheme = useScheme();

  function type(text: string): void {
    writing.setDraft(text);
    noteActivity();
    onType?.();
  }

  return (
    <View style={[styles.composer, style]}>
      {children}
      <TextInput
        multiline
        numberOfLines={writing.draft ? undefined : 1}
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={colours.muted}
        keyboardAppearance={scheme}
        value={writing.draft}
        onChangeText={type}
        style={styles.field}
      />
      <Touchable
        aria-label={t('chat.send')}
        disabled={writing.draft.trim() === ''}
        onPress={writing.send}
        style={styles.send}
      >
        <Icon name="arrow-up" tone="onAccent" />
      </Touchable>
      <AssistantGateSheet gate={writing.gate} />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  composer: { flexDirection: 'row', alignItems: 'flex-end', margin: PAGE_MARGIN, marginTop: 0 },
  field: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    maxHeight: 3 * TOUCH_TARGET,
    marginRight: 8,
    paddingHorizontal: 16,
    paddingTop: 11,
    paddingBottom: 11,
    borderWidth: 1,
    borderColor: colours.line,
    borderRadius: TOUCH_TARGET / 2,
    backgroundColor: colours.page,
    color: colours.text,
    fontSize: TYPE.body.fontSize,
  },
  send: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: TOUCH_TARGET / 2,
    backgroundColor: colours.accent,
  },
}));
