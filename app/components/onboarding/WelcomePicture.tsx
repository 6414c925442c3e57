import { MEMBER_COLOURS } from '@pencilled/core/members';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Page } from '@/components/ui/Page';
import { StickyNote } from '@/components/ui/StickyNote';
import { Text } from '@/components/ui/Text';
import { RADIUS } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

const [CHILD_COLOUR] = MEMBER_COLOURS;

/** Words that are part of a drawing, so they keep its size. */
function Drawn(props: ComponentProps<typeof Text>): ReactNode {
  return <Text {...props} allowFontScaling={false} numberOfLines={1} />;
}

/** The whole idea: a phrase on a sticky note, and the line of the diary that it became. */
export function WelcomePicture(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const words = t('account.welcome.picture', { returnObjects: true });

  return (
    <View aria-hidden>
      <StickyNote style={styles.note}>
        <View style={styles.quote}>
          <Drawn style={styles.italic}>{t('common.quote.open')}</Drawn>
          <Drawn style={[styles.italic, styles.highlighted]}>{words.phrase}</Drawn>
          <Drawn style={styles.italic}>{t('common.quote.close')}</Drawn>
        </View>
      </StickyNote>
      <Page style={styles.page}>
        <View style={styles.heading}>
          <Drawn variant="title">{words.weekday}</Drawn>
          <View style={styles.date}>
            <Drawn variant="display" tone="accent">
              14
            </Drawn>
            <Drawn variant="capitals" tone="muted">
              {words.month}
            </Drawn>
          </View>
        </View>
        <View style={styles.event}>
          <Drawn variant="control">09:00</Drawn>
          <View style={styles.stripe} />
          <View style={styles.words}>
            <Drawn variant="strong">{words.title}</Drawn>
            <Drawn variant="secondary" tone="muted">
              {words.approved}
            </Drawn>
          </View>
          <Avatar member={{ displayName: words.child, colour: CHILD_COLOUR }} />
        </View>
      </Page>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  note: { zIndex: 1, minWidth: '84%', alignSelf: 'flex-start', transform: [{ rotate: '-2.5deg' }] },
  quote: { flexDirection: 'row' },
  italic: { fontStyle: 'italic', paddingHorizontal: 1 },
  highlighted: { borderRadius: RADIUS.note, backgroundColor: colours.highlighter },
  page: {
    marginTop: -8,
    marginLeft: 24,
    padding: 16,
    paddingTop: 20,
    transform: [{ rotate: '1.5deg' }],
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    paddingBottom: 8,
    borderBottomWidth: 2,
    borderBottomColor: colours.accent,
  },
  date: { alignItems: 'flex-end' },
  event: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 12,
    borderBottomWidth: 1,
    borderBottomColor: colours.line,
  },
  stripe: { width: 4, alignSelf: 'stretch', borderRadius: 2, backgroundColor: CHILD_COLOUR },
  words: { flex: 1 },
}));
