import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { services } from '@/services/device/services';
import type { Recording } from '@/services/device/voice';
import { removeFiles } from '@/services/prepare-files';
import type { LocalFile } from '@/utils/local-file';

interface VoiceNote {
  /** How long it has been recording. Undefined when it is not. */
  readonly seconds?: number;
  /** The finished note, as the recorder left it: an iPhone plays a file by its extension. */
  readonly file?: LocalFile;
  readonly isBusy: boolean;
  readonly error: unknown;
  readonly record: () => void;
  readonly stop: () => void;
  readonly discard: () => void;
}

const TICK_MS = 250;
/** A forgotten recording stops here, at about a quarter of the size that a file may have. */
const LONGEST_SECONDS = 600;

async function throwAway(recording: Recording): Promise<void> {
  await removeFiles([await recording.stop()]);
}

export function useVoiceNote(): VoiceNote {
  // Held as a promise, so that one which starts only after the sheet has gone is still stopped.
  const live = useRef<Promise<Recording>>(undefined);
  const [seconds, setSeconds] = useState<number>();
  const [file, setFile] = useState<LocalFile>();
  const step = useMutation({ mutationFn: (work: () => Promise<void>) => work() });
  const isRecording = seconds !== undefined;

  async function record(): Promise<void> {
    live.current = services().voice.record();
    await live.current;
    setSeconds(0);
  }

  async function stop(): Promise<void> {
    const ending = live.current;
    if (!ending) return;
    live.current = undefined;
    setSeconds(undefined);
    setFile(await (await ending).stop());
  }

  const tick = useEffectEvent(async () => {
    const elapsed = (await live.current)?.seconds();
    if (elapsed && elapsed >= LONGEST_SECONDS) step.mutate(stop);
    else setSeconds(elapsed);
  });

  useEffect(() => {
    const timer = isRecording ? setInterval(() => void tick(), TICK_MS) : undefined;
    return () => clearInterval(timer);
  }, [isRecording]);

  useEffect(() => () => void live.current?.then(throwAway).catch(() => undefined), []);

  return {
    seconds,
    file,
    isBusy: step.isPending,
    error: step.error,
    record: () => step.mutate(record),
    stop: () => step.mutate(stop),
    discard() {
      if (file) void removeFiles([file]);
      setFile(undefined);
    },
  };
}
