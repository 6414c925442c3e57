import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Block } from '@/components/ui/Block';
import { Text } from '@/components/ui/Text';
import { READABLE_WIDTH } from '@/constants/layout';
import { useLanguage } from '@/hooks/use-days';
import en from '@/locales/en/privacy-policy.json';
import ru from '@/locales/ru/privacy-policy.json';

import { TopicPage } from './TopicPage';

const POLICIES = { en, ru };

export function PrivacyTopic(): ReactNode {
  const policy = POLICIES[useLanguage()];
  return (
    <TopicPage name="privacy">
      <View style={styles.column}>
        {Object.entries(policy).map(([heading, paragraphs]) => (
          <Block key={heading}>
            <Text variant="heading" role="heading">
              {heading}
            </Text>
            {paragraphs.map((paragraph) => (
              <Text key={paragraph}>{paragraph}</Text>
            ))}
          </Block>
        ))}
      </View>
    </TopicPage>
  );
}

const styles = StyleSheet.create({ column: { maxWidth: READABLE_WIDTH } });
