import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { COLOURS, RADIUS } from '@/constants/theme';
import { showFailure } from '@/stores/toast-store';

import type { BillingStandIn } from '../stand-ins/billing';
import type { StandIns } from '../stand-ins/stand-ins';
import { ActionGroup } from './ActionGroup';
import { memberActions, type PanelAction, phoneActions, subscriptionActions } from './actions';
import { StandInContents } from './StandInContents';

interface Props {
  readonly billing: BillingStandIn;
  /** A real phone has none. */
  readonly standIns?: StandIns;
}

/** Works the app from outside. It is folded to a handle at the right edge. */
export function Panel({ billing, standIns }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function run(action: PanelAction): void {
    setIsOpen(false);
    action.run().catch(showFailure);
  }

  return (
    <View style={styles.drawer}>
      <Touchable
        aria-label="Dev panel"
        hitSlop={12}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.handle}
      >
        <Text variant="smallStrong" tone="page">
          {'D\nE\nV'}
        </Text>
      </Touchable>
      {isOpen && (
        <ScrollView style={styles.panel} contentContainerStyle={styles.contents}>
          <ActionGroup label="English family" actions={memberActions('en')} onPress={run} />
          <ActionGroup label="Russian family" actions={memberActions('ru')} onPress={run} />
          {standIns && <ActionGroup label="Phone" actions={phoneActions(standIns)} onPress={run} />}
          <ActionGroup label="Subscription" actions={subscriptionActions(billing)} onPress={run} />
          {standIns && <StandInContents standIns={standIns} />}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  drawer: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    pointerEvents: 'box-none',
  },
  handle: {
    alignSelf: 'center',
    paddingHorizontal: 3,
    paddingVertical: 6,
    borderTopLeftRadius: RADIUS.note,
    borderBottomLeftRadius: RADIUS.note,
    backgroundColor: COLOURS.light.muted,
  },
  panel: {
    width: 290,
    backgroundColor: COLOURS.light.page,
    boxShadow: `0 0 16px ${COLOURS.light.scrim}`,
  },
  contents: { paddingVertical: 40 },
});
