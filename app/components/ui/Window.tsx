import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { themedStyles } from '@/hooks/use-theme';
import { noteActivity, useLock } from '@/stores/lock-store';

import { Icon } from './Icon';
import { Toast } from './Toast';

function noteTouch(): boolean {
  noteActivity();
  return false;
}

/** What the app's window and each modal's need: the toast, the idle watch and the cover. */
export function Window({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCovered = useLock((lock) => lock.isCovered);

  return (
    <View style={styles.window} onStartShouldSetResponderCapture={noteTouch}>
      {children}
      <Toast />
      {isCovered && (
        <View style={styles.cover} aria-label={t('common.lock.covered')}>
          <Icon name="lock-outline" size={56} tone="accent" />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  window: { flex: 1 },
  cover: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.desk,
  },
}));
