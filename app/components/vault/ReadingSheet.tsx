import type { DocumentReading } from '@pencilled/core/documents';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Progress } from '@/components/capture/Progress';
import { Thumbnails } from '@/components/capture/Thumbnails';
import { Sheet } from '@/components/ui/Sheet';
import { readPages } from '@/services/documents';
import type { LocalFile } from '@/utils/local-file';

interface Props {
  readonly title: string;
  readonly files: readonly LocalFile[];
  readonly onRead: (reading: DocumentReading) => void;
  readonly onFail: (error: unknown) => void;
  readonly onClose: () => void;
}

/** Reads while it is open. A lock drops the answer, and the unlock after it reads again. */
export function ReadingSheet({ title, files, onRead, onFail, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const [sentShare, setSentShare] = useState(0);
  const reading = useMutation({ mutationFn: () => readPages(files, setSentShare) });
  const read = useEffectEvent(() => {
    reading.mutate(undefined, { onSuccess: onRead, onError: onFail });
  });
  useEffect(() => read(), []);

  return (
    <Sheet
      title={title}
      actions={[{ kind: 'outline', label: t('vault.filing.byHand'), onPress: onClose }]}
      onClose={onClose}
    >
      <Thumbnails files={files} />
      {sentShare < 1 ? (
        <Progress label={t('vault.filing.sending')} share={sentShare} />
      ) : (
        <Progress label={t('vault.filing.reading')} />
      )}
    </Sheet>
  );
}
