import { type RouteProp, useIsFocused, useRoute } from '@react-navigation/native';
import { type PropsWithChildren, type ReactNode, useEffect, useRef } from 'react';
import type { View } from 'react-native';

import { isUnderMore, type SectionParams } from '@/constants/sections';
import { useBackButton } from '@/hooks/use-back-button';
import { useHasRail } from '@/hooks/use-has-rail';
import { services } from '@/services/device/services';
import { goTo } from '@/stores/navigation-store';

import { Header } from './Header';

interface Props extends PropsWithChildren {
  readonly title: string;
  /** Given while a detail covers the list. */
  readonly onCloseDetail?: () => void;
}

function openMore(): void {
  goTo('more');
}

/** Its arrow leaves a detail, or else a section that was opened from More. */
export function SectionHeader({ title, onCloseDetail, children }: Props): ReactNode {
  const section = useRoute<RouteProp<SectionParams>>().name;
  const hasRail = useHasRail();
  const isFocused = useIsFocused();
  const titleRef = useRef<View>(null);
  const isDetail = onCloseDetail !== undefined;

  useEffect(() => {
    if (isFocused && titleRef.current) services().system.moveScreenReaderTo(titleRef.current);
  }, [isFocused, isDetail]);

  const leaveSection = !hasRail && isUnderMore(section) ? openMore : undefined;
  useBackButton(isDetail ? undefined : leaveSection);

  return (
    <Header title={title} titleRef={titleRef} onBack={onCloseDetail ?? leaveSection}>
      {children}
    </Header>
  );
}
