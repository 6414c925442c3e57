import { useWindowDimensions } from 'react-native';

import { RAIL_WIDTH } from '@/constants/layout';

export function useHasRail(): boolean {
  return useWindowDimensions().width >= RAIL_WIDTH;
}
