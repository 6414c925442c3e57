import {
  type NavigationProp,
  type RouteProp,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard, type LayoutChangeEvent, useWindowDimensions } from 'react-native';

import type { SectionParams } from '@/constants/sections';
import { type MainPage, pageWidths, type PageWidths } from '@/utils/page-widths';

export interface Pages extends PageWidths {
  readonly selectedId: string | null;
  readonly select: (id: string) => void;
  readonly close: () => void;
  readonly measure: (event: LayoutChangeEvent) => void;
}

/** A section's selection and page widths. `mainPage` takes the spare room on a tablet. */
export function useTwoPages(mainPage: MainPage = 'detail'): Pages {
  const navigation = useNavigation<NavigationProp<SectionParams>>();
  const selectedId = useRoute<RouteProp<SectionParams>>().params?.selectedId ?? null;
  const windowWidth = useWindowDimensions().width;
  const [measuredWidth, setMeasuredWidth] = useState<number>();

  function measure({ nativeEvent }: LayoutChangeEvent): void {
    // A section that is out of view measures nothing.
    if (nativeEvent.layout.width > 0) setMeasuredWidth(nativeEvent.layout.width);
  }

  const widths = pageWidths(measuredWidth ?? windowWidth, mainPage);
  const { isSplit } = widths;

  function select(id: string | null): void {
    // The field that was being typed in is about to be covered.
    if (!isSplit) Keyboard.dismiss();
    navigation.setParams({ selectedId: id });
  }

  const close = (): void => select(null);
  return { ...widths, selectedId, select, close, measure };
}
