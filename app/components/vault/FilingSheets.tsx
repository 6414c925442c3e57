import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CaptureMenu } from '@/components/capture/CaptureMenu';
import { Block } from '@/components/ui/Block';
import type { MenuItem } from '@/components/ui/MenuSheet';
import { Text } from '@/components/ui/Text';
import type { Filing } from '@/hooks/use-filing';

import { FilingCard } from './FilingCard';
import { ReadingSheet } from './ReadingSheet';

interface Props {
  readonly filing: Filing;
  readonly onSaved: (id: string) => void;
}

/** Pages are chosen, then read, then confirmed on a card. */
export function FilingSheets({ filing, onSaved }: Props): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const files = useWatch({ control: filing.form.control, name: 'files' });
  const { task } = filing;
  if (!task || !isFocused) return null;

  const title = t(`vault.filing.titles.${task.purpose}`);
  const fillInByHand = (): void => filing.goTo({ name: 'byHand' });

  if (task.step.name === 'choosingPages') {
    const byHand: MenuItem = {
      icon: 'pencil-outline',
      title: t('vault.filing.byHand'),
      subtitle: t(`vault.filing.${task.saved?.pageCount ? 'byHandKeepsPages' : 'byHandHint'}`),
      onPress: fillInByHand,
    };
    return (
      <CaptureMenu
        title={title}
        capture={filing.capture}
        otherItems={task.purpose === 'replacePages' || files.length > 0 ? [] : [byHand]}
        onClose={files.length > 0 ? fillInByHand : filing.close}
      >
        {filing.willRead && (
          <Block>
            <Text variant="secondary" tone="muted">
              {t('vault.filing.willRead')}
            </Text>
          </Block>
        )}
      </CaptureMenu>
    );
  }

  if (task.step.name === 'reading') {
    return (
      <ReadingSheet
        title={title}
        files={files}
        onRead={filing.acceptReading}
        onFail={(error) => filing.goTo({ name: 'readingFailed', error })}
        onClose={() => filing.goTo({ name: 'unread' })}
      />
    );
  }

  return <FilingCard title={title} filing={filing} task={task} files={files} onSaved={onSaved} />;
}
