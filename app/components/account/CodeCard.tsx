import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Text } from '@/components/ui/Text';
import { BAR_TEXT_SCALE, RADIUS } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';
import { services } from '@/services/device/services';
import { showFailure, showToast } from '@/stores/toast-store';

interface Props extends PropsWithChildren {
  readonly code: string;
  /** What is shared: the code, with what to do with it. */
  readonly message: string;
}

const LONGEST_LARGE_CODE = 10;

/** A code to read out, copy or share. Children stand beneath it. */
export function CodeCard({ code, message, children }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLarge = code.length <= LONGEST_LARGE_CODE;

  function copy(): void {
    services()
      .system.copy(code)
      .then(() => showToast(t('common.copied')), showFailure);
  }

  function share(): void {
    services().system.shareText(message).catch(showFailure);
  }

  return (
    <View style={styles.card}>
      <View style={styles.slip}>
        <Text
          selectable
          variant={isLarge ? 'display' : 'heading'}
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
          style={[styles.code, isLarge && styles.spaced]}
        >
          {code}
        </Text>
        {children}
      </View>
      <ButtonRow>
        <Button
          kind="outline"
          icon="content-copy"
          label={t('common.copy')}
          onPress={copy}
          style={styles.button}
        />
        <Button
          kind="outline"
          icon="share-variant-outline"
          label={t('common.share')}
          onPress={share}
          style={styles.button}
        />
      </ButtonRow>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  card: { gap: 12 },
  slip: {
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 8,
    paddingVertical: 20,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colours.accent,
    borderRadius: RADIUS.button,
    backgroundColor: colours.accentWash,
  },
  code: { textAlign: 'center', fontVariant: ['tabular-nums'] },
  spaced: { letterSpacing: 4 },
  button: { flexGrow: 1, paddingHorizontal: 8 },
}));
