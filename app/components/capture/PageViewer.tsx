import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

import { Darkroom } from './Darkroom';
import { PagePicture } from './PagePicture';
import { PageTurner } from './PageTurner';
import { Zoomable } from './Zoomable';

const A4 = { width: 210, height: 297 };

/** A file's pages, one at a time, each from its API path. A tap opens the page to be zoomed. */
export function PageViewer({ paths }: { readonly paths: readonly string[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [wantedIndex, setIndex] = useState(0);
  const [size, setSize] = useState(A4);
  const [isCloseUp, setIsCloseUp] = useState(false);
  const index = Math.min(wantedIndex, paths.length - 1);
  const path = paths[index];
  if (!path) return null;

  const turner = <PageTurner index={index} count={paths.length} onTurn={setIndex} />;
  return (
    <View>
      {turner}
      <PagePicture
        key={path}
        path={path}
        onSize={setSize}
        frame={(picture) => (
          <Touchable
            aria-label={t('capture.pages.enlarge', { number: index + 1 })}
            onPress={() => setIsCloseUp(true)}
            style={[styles.page, { aspectRatio: size.width / size.height }]}
          >
            {picture}
            <View style={styles.lens}>
              <Icon name="magnify-plus-outline" size={20} tone="onDarkroom" />
            </View>
          </Touchable>
        )}
      />
      {isCloseUp && (
        <Darkroom
          title={t('capture.pages.title', { number: index + 1 })}
          onClose={() => setIsCloseUp(false)}
        >
          <PagePicture key={path} path={path} frame={(picture) => <Zoomable>{picture}</Zoomable>} />
          {turner}
        </Darkroom>
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  page: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colours.line,
    borderRadius: RADIUS.page,
    backgroundColor: colours.desk,
  },
  lens: {
    position: 'absolute',
    top: 8,
    right: 8,
    padding: 6,
    borderRadius: RADIUS.chip,
    backgroundColor: colours.scrim,
  },
}));
