import type { ReactNode, Ref } from 'react';
import { FlatList, type FlatListProps, StyleSheet } from 'react-native';

import { useRefresh } from '@/hooks/use-refresh';

import { RuledLines } from './RuledLines';

interface Props<Item> extends Omit<FlatListProps<Item>, 'ListFooterComponent'> {
  readonly ref?: Ref<FlatList<Item>>;
  /** What stands between the last row and the empty lines. */
  readonly footer?: ReactNode;
}

/** A page's rows, however many: virtualised, refreshed by a pull, and ruled to the foot. */
export function RuledList<Item>({ footer, ...props }: Props<Item>): ReactNode {
  const refresh = useRefresh();
  const showsEmptyNotice = props.data?.length === 0 && Boolean(props.ListEmptyComponent);

  return (
    <FlatList
      {...refresh}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.growing}
      ListFooterComponentStyle={!showsEmptyNotice && styles.growing}
      ListFooterComponent={
        <>
          {footer}
          {!showsEmptyNotice && <RuledLines />}
        </>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({ growing: { flexGrow: 1 } });
