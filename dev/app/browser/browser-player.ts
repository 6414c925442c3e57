import type { Playback, Player, Sound } from '@/services/device/voice';

/** An audio element sends no headers, so the sound is fetched first. */
export function openBrowserPlayer(sound: Sound, listener: (playback: Playback) => void): Player {
  const audio = new Audio();
  for (const event of ['play', 'pause', 'timeupdate']) {
    audio.addEventListener(event, () =>
      listener({
        state: audio.paused ? 'paused' : 'playing',
        seconds: audio.ended ? 0 : audio.currentTime,
        duration: audio.duration || 0,
      }),
    );
  }

  return {
    async play() {
      if (!audio.src) audio.src = URL.createObjectURL(await (await fetch(sound.uri, sound)).blob());
      await audio.play();
    },
    pause: () => audio.pause(),
    close() {
      audio.pause();
      URL.revokeObjectURL(audio.src);
    },
  };
}
