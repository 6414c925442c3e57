import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Header } from '@/components/pages/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Overlay } from '@/components/ui/Overlay';
import { COLOURS } from '@/constants/theme';
import { SchemeContext } from '@/hooks/use-theme';

interface Props extends PropsWithChildren {
  readonly title: string;
  readonly onClose: () => void;
}

/** The whole screen, dark in either theme, for the camera and for a page seen close up. */
export function Darkroom({ title, onClose, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const safe = { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left };

  return (
    <Overlay onClose={onClose}>
      <SchemeContext value="dark">
        <StatusBar style="light" />
        <View style={[styles.room, safe]}>
          <Header title={title}>
            <IconButton icon="close" tone="text" label={t('common.close')} onPress={onClose} />
          </Header>
          {children}
        </View>
      </SchemeContext>
    </Overlay>
  );
}

const styles = StyleSheet.create({ room: { flex: 1, backgroundColor: COLOURS.dark.darkroom } });
