import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';
import { READABLE_WIDTH } from '@/constants/layout';
import { useColours } from '@/hooks/use-theme';
import type { ShownMessage } from '@/hooks/use-writing';
import { Failure, failureText } from '@/utils/failure';

import { Bubble } from './Bubble';
import { Citations, type PlaceOf } from './Citations';
import { InlineCards } from './InlineCards';

interface Props {
  readonly message: ShownMessage;
  readonly placeOf: PlaceOf;
  /** Given for one's own message. */
  readonly onRetry?: () => void;
}

function Working(): ReactNode {
  const { t } = useTranslation();
  return (
    <Bubble from="assistant">
      <View style={styles.working}>
        <ActivityIndicator size="small" color={useColours().accent} />
        <Text tone="muted" style={styles.words}>
          {t('chat.working')}
        </Text>
      </View>
    </Bubble>
  );
}

function Unanswered({ message, onRetry }: Omit<Props, 'placeOf'>): ReactNode {
  const { t } = useTranslation();
  if (!onRetry) {
    return (
      <Bubble from="assistant">
        <Text tone="muted">{t('chat.unanswered')}</Text>
      </Bubble>
    );
  }

  const reason = failureText(message.error ? new Failure(message.error) : message.sendingError);
  return (
    <View style={styles.trouble}>
      <Banner
        tone="danger"
        icon="alert-circle-outline"
        text={message.sendingError ? t('chat.notSent', { reason }) : reason}
        actions={[{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }]}
      />
    </View>
  );
}

/** What the assistant made of a message, or why it has not. */
export function Reply({ message, placeOf, onRetry }: Props): ReactNode {
  const { answer, cards, error, sendingError } = message;
  if (error || sendingError) return <Unanswered message={message} onRetry={onRetry} />;
  if (!answer) return <Working />;
  return (
    <>
      {answer.text !== '' && (
        <Bubble from="assistant">
          <Text selectable aria-live="polite">
            {answer.text}
          </Text>
          <Citations citations={answer.citations} placeOf={placeOf} />
        </Bubble>
      )}
      <InlineCards cards={cards} />
    </>
  );
}

const styles = StyleSheet.create({
  working: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  words: { flexShrink: 1 },
  trouble: { maxWidth: READABLE_WIDTH, paddingHorizontal: 12 },
});
