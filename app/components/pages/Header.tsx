import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { BAR_TEXT_SCALE } from '@/constants/theme';

interface Props extends PropsWithChildren {
  readonly title: string;
  readonly titleRef?: Ref<View>;
  readonly onBack?: () => void;
}

/** The line on the desk above a page. Its children are its actions. */
export function Header({ title, titleRef, onBack, children }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      {onBack && <IconButton icon="arrow-left" label={t('common.back')} onPress={onBack} />}
      <View
        ref={titleRef}
        accessible
        role="heading"
        style={[styles.title, !onBack && styles.first]}
      >
        <Text
          variant={onBack ? 'heading' : 'title'}
          numberOfLines={1}
          adjustsFontSizeToFit
          minimumFontScale={0.75}
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
        >
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 4,
    paddingRight: 8,
  },
  title: { flex: 1, marginLeft: 4 },
  first: { marginLeft: 12 },
});
