import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';
import { isPicture, type LocalFile } from '@/utils/local-file';

interface Props {
  readonly files: readonly LocalFile[];
  readonly onRemove?: (file: LocalFile) => void;
}

/** The pages that are about to be sent, in their order. */
export function Thumbnails({ files, onRemove }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <ScrollView horizontal contentContainerStyle={styles.strip}>
      {files.map((file, index) => (
        <View key={file.uri} style={styles.thumbnail}>
          {isPicture(file) ? (
            <Image source={{ uri: file.uri }} cachePolicy="none" style={StyleSheet.absoluteFill} />
          ) : (
            <Icon name="file-pdf-box" size={32} />
          )}
          {onRemove && (
            <Touchable
              aria-label={t('capture.removePage', { number: index + 1 })}
              goesAway
              onPress={() => onRemove(file)}
              style={StyleSheet.absoluteFill}
            >
              <View style={styles.cross}>
                <Icon name="close" size={16} tone="onDarkroom" />
              </View>
            </Touchable>
          )}
        </View>
      ))}
    </ScrollView>
  );
}

const useStyles = themedStyles((colours) => ({
  strip: { gap: 8 },
  thumbnail: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colours.outline,
    borderRadius: RADIUS.note,
    backgroundColor: colours.page,
  },
  cross: {
    alignSelf: 'flex-end',
    padding: 4,
    borderBottomLeftRadius: RADIUS.button,
    backgroundColor: colours.scrim,
  },
}));
