import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { type ReactNode, useEffect } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';

import { RAIL_TAB_WIDTH } from '@/constants/layout';
import { type Section, SECTIONS_UNDER_MORE, sectionSchema } from '@/constants/sections';
import { useHasRail } from '@/hooks/use-has-rail';
import { useSections } from '@/hooks/use-sections';
import { themedStyles } from '@/hooks/use-theme';
import { forgetWantedPlace, goTo, useNavigationStore } from '@/stores/navigation-store';

import { SectionTab } from './SectionTab';

/** Goes where `goTo` asked. A place in a section that this member lacks is ignored. */
function useWantedPlace(navigation: BottomTabBarProps['navigation'], sections: Section[]): void {
  const wanted = useNavigationStore((state) => state.wanted);

  useEffect(() => {
    if (!wanted) return;
    forgetWantedPlace();
    if (!sections.includes(wanted.section)) return;
    const params = wanted.selectedId === undefined ? {} : { selectedId: wanted.selectedId };
    Keyboard.dismiss();
    navigation.navigate(wanted.section, params, { merge: true });
  }, [wanted, sections, navigation]);
}

export function SectionBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const hasRail = useHasRail();
  const sections = useSections();
  useWantedPlace(navigation, sections);

  const current = sectionSchema.parse(state.routeNames[state.index]);
  useEffect(() => {
    // The rail lists all that More does, and has no tab for it.
    if (hasRail && current === 'more') goTo('today');
  }, [hasRail, current]);

  const leftOut: readonly Section[] = hasRail ? ['more'] : SECTIONS_UNDER_MORE;
  const marked = leftOut.includes(current) ? 'more' : current;
  const tabs = sections
    .filter((section) => !leftOut.includes(section))
    .map((section) => <SectionTab key={section} section={section} isOpen={section === marked} />);

  if (hasRail) {
    const { top, left, bottom } = insets;
    return (
      <ScrollView
        role="tablist"
        showsVerticalScrollIndicator={false}
        style={[styles.rail, { top, left, bottom }]}
      >
        {tabs}
      </ScrollView>
    );
  }

  const { left: paddingLeft, right: paddingRight, bottom: paddingBottom } = insets;
  return (
    <View role="tablist" style={[styles.bar, { paddingLeft, paddingRight, paddingBottom }]}>
      {tabs}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  // The navigator's own `tabBarPosition` would move the screens' views, and lose their scrolling.
  rail: { position: 'absolute', width: RAIL_TAB_WIDTH, paddingLeft: 8 },
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colours.line,
    backgroundColor: colours.page,
  },
}));
