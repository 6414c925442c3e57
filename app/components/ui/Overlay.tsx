import type { PropsWithChildren, ReactNode } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Window } from './Window';

interface Props extends PropsWithChildren {
  /** Android's Back. */
  readonly onClose: () => void;
}

/** A clear window over the whole app. It has no animation, so one can replace another on iOS. */
export function Overlay({ onClose, children }: Props): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <Window>{children}</Window>
      </GestureHandlerRootView>
    </Modal>
  );
}
