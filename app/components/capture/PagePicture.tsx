import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Pending } from '@/components/ui/Pending';
import { unlockedHeaders } from '@/services/api';
import { services } from '@/services/device/services';
import { useSync } from '@/stores/sync-store';
import { Failure } from '@/utils/failure';
import type { Size } from '@/utils/photo-size';

interface Props {
  readonly path: string;
  readonly onSize?: (size: Size) => void;
  /** Puts the picture into whatever it is tapped or pinched by. */
  readonly frame: (picture: ReactNode) => ReactNode;
}

/** One page from the server, held in memory only. Give it its path as its key. */
export function PagePicture({ path, onSize, frame }: Props): ReactNode {
  const sourceNow = (): object => ({ uri: services().apiUrl + path, headers: unlockedHeaders() });
  const [source, setSource] = useState(sourceNow);
  const [state, setState] = useState<'loading' | 'shown' | 'failed'>('loading');
  const isOnline = useSync((sync) => sync.isOnline);

  function refetch(): void {
    setSource(sourceNow());
    setState('loading');
  }

  if (state === 'failed') {
    return <Pending query={{ error: new Failure(isOnline ? 'unexpected' : 'offline'), refetch }} />;
  }
  return (
    <>
      {frame(
        <Image
          source={source}
          cachePolicy="none"
          contentFit="contain"
          allowDownscaling={false}
          onLoad={(event) => {
            setState('shown');
            onSize?.(event.source);
          }}
          onError={() => setState('failed')}
          style={styles.picture}
        />,
      )}
      {state === 'loading' && (
        <View style={styles.waiting}>
          <Pending query={{ error: null, refetch }} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picture: { flex: 1, pointerEvents: 'none' },
  waiting: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
