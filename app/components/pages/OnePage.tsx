import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Page } from '@/components/ui/Page';
import { PAGE_MARGIN } from '@/constants/layout';

import { SectionHeader } from './SectionHeader';

interface Props extends PropsWithChildren {
  readonly title: string;
}

/** A section that has no detail to show. */
export function OnePage({ title, children }: Props): ReactNode {
  return (
    <>
      <SectionHeader title={title} />
      <Page style={styles.page}>{children}</Page>
    </>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, margin: PAGE_MARGIN, marginTop: 0 } });
