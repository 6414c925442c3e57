import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { services } from '@/services/device/services';
import type { Recording } from '@/services/device/voice';
import { prepareFiles, removeFiles } from '@/services/prepare-files';
import type { LocalFile } from '@/utils/local-file';

interface VoiceNote {
  /** How long it has been recording. Undefined when it is not. */
  readonly seconds?: number;
  /** The finished note, as a passing copy. */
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

export function useVoiceNote(): VoiceNote {
  const live = useRef<{ recording: Recording; timer: ReturnType<typeof setInterval> }>(undefined);
  const [seconds, setSeconds] = useState<number>();
  const [file, setFile] = useState<LocalFile>();
  const step = useMutation({ mutationFn: (work: () => Promise<void>) => work() });

  function endRecording(): Promise<LocalFile> | undefined {
    const { recording, timer } = live.current ?? {};
    live.current = undefined;
    clearInterval(timer);
    return recording?.stop();
  }

  useEffect(
    () => () => {
      endRecording()?.then((unwanted) => removeFiles([unwanted]), services().crashReports.report);
    },
    [],
  );

  async function stop(): Promise<void> {
    setSeconds(undefined);
    const recorded = await endRecording();
    if (recorded) setFile((await prepareFiles([recorded]))[0]);
  }

  async function record(): Promise<void> {
    const recording = await services().voice.record();
    const timer = setInterval(() => {
      if (recording.seconds() < LONGEST_SECONDS) setSeconds(recording.seconds());
      else step.mutate(stop);
    }, TICK_MS);
    live.current = { recording, timer };
    setSeconds(0);
  }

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
