import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { PAGE_MARGIN } from '@/constants/layout';
import { BAR_TEXT_SCALE, RADIUS, type WashTone } from '@/constants/theme';
import { useColours } from '@/hooks/use-theme';

interface Props {
  readonly tone: WashTone;
  readonly icon: IconName;
  readonly title?: string;
  readonly text: string;
  readonly action?: ButtonProps;
}

/** A slim line on the desk, under the page. */
export function SyncStrip({ tone, icon, title, text, action }: Props): ReactNode {
  const backgroundColor = useColours()[`${tone}Wash`];
  return (
    <View aria-live="polite" style={[styles.strip, { backgroundColor }]}>
      <Icon name={icon} size={20} tone={tone} />
      <View style={styles.words}>
        {title !== undefined && (
          <Text variant="control" numberOfLines={2} maxFontSizeMultiplier={BAR_TEXT_SCALE}>
            {title}
          </Text>
        )}
        <Text variant="secondary" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
          {text}
        </Text>
      </View>
      {action && <Button kind="plain" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 8,
    marginHorizontal: PAGE_MARGIN,
    marginBottom: PAGE_MARGIN,
    paddingLeft: 12,
    paddingRight: 4,
    borderRadius: RADIUS.button,
  },
  words: { flexGrow: 1, flexBasis: 120, paddingVertical: 8 },
});
