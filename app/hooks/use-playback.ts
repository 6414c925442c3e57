import { useEffect, useRef, useState } from 'react';

import { services } from '@/services/device/services';
import type { Playback, Player, Sound } from '@/services/device/voice';

const UNPLAYED: Playback = { state: 'paused', seconds: 0, duration: 0 };

/** Plays one sound. Nothing is fetched until the first press. */
export function usePlayback(getSound: () => Sound): Playback & { readonly toggle: () => void } {
  const player = useRef<Player>(undefined);
  const [playback, setPlayback] = useState(UNPLAYED);
  useEffect(() => () => player.current?.close(), []);

  function toggle(): void {
    if (playback.state === 'playing') return player.current?.pause();
    if (!player.current || playback.state === 'failed') {
      player.current?.close();
      player.current = services().voice.openPlayer(getSound(), setPlayback);
    }
    player.current.play().catch(() => setPlayback({ ...UNPLAYED, state: 'failed' }));
  }

  return { ...playback, toggle };
}
