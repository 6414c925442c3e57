import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { type Section, SECTIONS } from '@/constants/sections';
import { useCan, useSnapshot } from '@/hooks/use-snapshot';
import { themedStyles } from '@/hooks/use-theme';
import { goTo } from '@/stores/navigation-store';

interface Props {
  readonly section: Section;
  readonly isOpen: boolean;
}

const LARGEST_COUNT = 99;

/** Its label keeps its size, as in the system's own bars. A long press on iOS enlarges it. */
export function SectionTab({ section, isOpen }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const showsCount = useCan('decideProposals') && section === 'inbox';
  const count = useSnapshot(({ proposals }) =>
    showsCount ? proposals.filter(({ sourceItemId }) => sourceItemId).length : 0,
  );
  const label = t(`common.tabs.${section}`);

  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isOpen}
      aria-valuetext={count > 0 ? t('common.cardsWaiting', { count }) : undefined}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={() => goTo(section)}
      style={styles.tab}
    >
      <View style={[styles.icon, isOpen && styles.open]}>
        <Icon name={SECTIONS[section].icon} tone={isOpen ? 'accent' : 'muted'} />
        {count > 0 && (
          <View style={styles.count}>
            <Text variant="smallStrong" tone="onCount" allowFontScaling={false} numberOfLines={1}>
              {Math.min(count, LARGEST_COUNT)}
            </Text>
          </View>
        )}
      </View>
      <Text
        variant={isOpen ? 'smallStrong' : 'small'}
        tone={isOpen ? 'text' : 'muted'}
        allowFontScaling={false}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  tab: { flexGrow: 1, minWidth: 56, alignItems: 'center', gap: 2, paddingVertical: 7 },
  icon: { width: 52, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: 15 },
  open: { backgroundColor: colours.accentWash },
  count: {
    position: 'absolute',
    top: -3,
    right: 2,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: 4,
    paddingVertical: 1,
    borderRadius: 9,
    backgroundColor: colours.count,
  },
}));
