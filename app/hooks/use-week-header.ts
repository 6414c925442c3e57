import { type Day, mondayOf } from '@pencilled/core/days';
import { useWindowDimensions } from 'react-native';

import { BAR_TEXT_SCALE, TOUCH_TARGET } from '@/constants/theme';
import { weekTitle } from '@/utils/weeks';

import { useLanguage, useToday } from './use-days';

interface WeekHeader {
  readonly title: string;
  /** On the smallest phones the padlock gives its place to the dates. */
  readonly hasPadlock: boolean;
}

const WIDTH_FOR_PADLOCK = 375;
const HEADER_MARGINS = 24;
const CHARACTER_WIDTH = 13.4;

export function useWeekHeader(day: Day): WeekHeader {
  const { width, fontScale } = useWindowDimensions();
  const language = useLanguage();
  const today = useToday();

  const hasPadlock = width >= WIDTH_FOR_PADLOCK;
  const room = width - HEADER_MARGINS - (hasPadlock ? 4 : 3) * TOUCH_TARGET;
  const maxCharacters = room / (CHARACTER_WIDTH * Math.min(fontScale, BAR_TEXT_SCALE));
  return { title: weekTitle(mondayOf(day), { today, language, maxCharacters }), hasPadlock };
}
