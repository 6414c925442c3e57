import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CaptureMenu } from '@/components/capture/CaptureMenu';
import type { MenuItem } from '@/components/ui/MenuSheet';
import { useCapture } from '@/hooks/use-capture';
import { queueLetter } from '@/stores/uploads-store';
import type { LocalFile } from '@/utils/local-file';

import { PasteSheet } from './PasteSheet';
import { VoiceSheet } from './VoiceSheet';

interface Props {
  readonly inChat?: boolean;
  readonly onQueued?: (itemId: string) => void;
  readonly onClose: () => void;
}

export function AddLetterSheet({ inChat, onQueued, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const [way, setWay] = useState<'paste' | 'voice'>();

  async function send(letter: { text: string } | { files: LocalFile[] }): Promise<void> {
    const id = await queueLetter({ ...letter, inChat });
    onClose();
    onQueued?.(id);
  }

  const capture = useCapture((files) => send({ files }));
  const backToMenu = (): void => setWay(undefined);
  const otherItems: MenuItem[] = [
    {
      icon: 'content-paste',
      title: t('inbox.paste.title'),
      subtitle: t('inbox.paste.hint'),
      onPress: () => setWay('paste'),
    },
    {
      icon: 'microphone-outline',
      title: t('inbox.voice.title'),
      subtitle: t('inbox.voice.hint'),
      onPress: () => setWay('voice'),
    },
  ];

  if (way === 'paste') return <PasteSheet onSend={send} onClose={backToMenu} />;
  if (way === 'voice') return <VoiceSheet onSend={send} onClose={backToMenu} />;
  return (
    <CaptureMenu
      title={t('inbox.add')}
      capture={capture}
      otherItems={otherItems}
      onClose={onClose}
    />
  );
}
