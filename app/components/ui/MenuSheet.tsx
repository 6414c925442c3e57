import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { Tone } from '@/constants/theme';

import type { IconName } from './Icon';
import { Row } from './Row';
import { SheetFrame, type SheetFrameProps } from './SheetFrame';

export interface MenuItem {
  readonly icon: IconName;
  readonly title: string;
  readonly subtitle?: string;
  readonly tone?: Tone;
  readonly onPress: () => void;
}

interface Props extends SheetFrameProps {
  readonly items: readonly MenuItem[];
}

/** A few things to choose from. Choosing one does not close it. */
export function MenuSheet({ items, children, ...frame }: Props): ReactNode {
  return (
    <SheetFrame {...frame}>
      <ScrollView contentContainerStyle={styles.items}>
        {items.map((item) => (
          <Row key={item.title} {...item} />
        ))}
        {children}
      </ScrollView>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({ items: { paddingBottom: 16 } });
