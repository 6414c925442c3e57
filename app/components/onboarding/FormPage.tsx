import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Header } from '@/components/pages/Header';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { FailureBanner } from '@/components/ui/FailureBanner';
import { Page } from '@/components/ui/Page';
import { PageHeading } from '@/components/ui/PageHeading';
import { RuledLines } from '@/components/ui/RuledLines';
import { PAGE_MARGIN, READABLE_WIDTH, SPLIT_WIDTH } from '@/constants/layout';

interface Props extends PropsWithChildren {
  /** On the desk, above the page. */
  readonly title: string;
  readonly onBack?: () => void;
  readonly heading: string;
  readonly subtitle?: string;
  /** The main one first. */
  readonly actions: readonly ButtonProps[];
  /** Why the last action failed. */
  readonly error?: unknown;
}

/** Keeps a field's error, and the button after it, above the keyboard too. */
const KEYBOARD_CLEARANCE = 120;
const TALLEST_ON_A_TABLET = 780;

/** One page of the way in. Its children take a page's margins from `Block` or `Row`. */
export function FormPage(props: Props): ReactNode {
  const { title, onBack, heading, subtitle, actions, error, children } = props;
  const isWide = useWindowDimensions().width >= SPLIT_WIDTH;

  return (
    <SafeAreaView style={styles.desk}>
      <View style={[styles.column, isWide && styles.bounded]}>
        <Header title={title} onBack={onBack} />
        <Page style={styles.page}>
          <KeyboardAwareScrollView
            bottomOffset={KEYBOARD_CLEARANCE}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <PageHeading title={heading} subtitle={subtitle} />
            {children}
            <View style={styles.actions}>
              <FailureBanner error={error} />
              {actions.map((action) => (
                <Button key={action.label} {...action} />
              ))}
            </View>
            <RuledLines />
          </KeyboardAwareScrollView>
        </Page>
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  desk: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  column: { flex: 1, width: '100%', maxWidth: READABLE_WIDTH },
  bounded: { maxHeight: TALLEST_ON_A_TABLET },
  page: { flex: 1, margin: PAGE_MARGIN, marginTop: 0 },
  content: { flexGrow: 1 },
  actions: { gap: 8, paddingHorizontal: 16, paddingTop: 12 },
});
