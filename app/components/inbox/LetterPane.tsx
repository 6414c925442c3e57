import type { ItemContent, ItemDetail } from '@pencilled/core/inbox';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { PageViewer } from '@/components/capture/PageViewer';
import { BinderTabs } from '@/components/ui/BinderTabs';
import { Block } from '@/components/ui/Block';
import { Notice } from '@/components/ui/Notice';
import type { ItemView } from '@/hooks/use-item-view';

import { LetterText } from './LetterText';

interface Props {
  readonly item: ItemDetail;
  readonly content: ItemContent;
  readonly view: ItemView;
  /** A page is not fetched until it can be seen. */
  readonly isInView: boolean;
}

/** The letter itself: its text with each quote highlighted, or its pages. */
export function LetterPane({ item, content, view, isInView }: Props): ReactNode {
  const { t } = useTranslation();
  const { text, pageCount, proposals } = content;
  const paths = Array.from(
    { length: pageCount },
    (_, index) => `/inbox/${item.id}/pages/${index + 1}`,
  );
  const hasBothForms = text !== '' && pageCount > 0;
  const showsPages = hasBothForms ? view.form === 'original' : pageCount > 0;
  const forms = (['text', 'original'] as const).map((value) => ({
    value,
    label: t(`inbox.letter.${value}`),
  }));

  if (!text && pageCount === 0) {
    return item.subject === 'identityDocument' ? (
      <Notice
        icon="folder-lock-outline"
        title={t('inbox.notice.filed.title')}
        text={t('inbox.notice.filed.text')}
      />
    ) : (
      <Notice
        icon="waveform"
        title={t('inbox.letter.unheardTitle')}
        text={t('inbox.letter.unheardText')}
      />
    );
  }
  return (
    <>
      {hasBothForms && (
        <View style={styles.forms}>
          <BinderTabs tabs={forms} value={view.form} onChange={view.showForm} />
        </View>
      )}
      {showsPages ? (
        <ScrollView>
          <Block>{isInView && <PageViewer paths={paths} />}</Block>
        </ScrollView>
      ) : (
        <LetterText
          kind={item.kind}
          text={text}
          quotes={proposals}
          sought={view.sought}
          searches={view.searches}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ forms: { marginHorizontal: 8 } });
