import type { VaultDocument } from '@pencilled/core/documents';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PageViewer } from '@/components/capture/PageViewer';
import { Banner } from '@/components/ui/Banner';
import { Block } from '@/components/ui/Block';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Row } from '@/components/ui/Row';
import { useFormatDay } from '@/hooks/use-days';
import { pagePathsOf } from '@/services/documents';

import { ExpiryBadge } from './ExpiryBadge';
import { NumberRow } from './NumberRow';
import { SendOutButton } from './SendOutButton';

interface Props {
  readonly document: VaultDocument;
  readonly actions?: readonly ButtonProps[];
}

/** What a document says and shows, for a parent and for its adult owner alike. */
export function DocumentView({ document, actions = [] }: Props): ReactNode {
  const { t } = useTranslation();
  const formatDay = useFormatDay();
  const { expiresOn, number, pageCount, version } = document;

  return (
    <>
      <Row
        icon="calendar-clock-outline"
        title={expiresOn ? formatDay(expiresOn, 'date') : t('vault.neverExpires')}
        subtitle={expiresOn ? t('vault.detail.expiry') : undefined}
        trailing={<ExpiryBadge expiresOn={expiresOn} />}
      />
      {number !== '' && <NumberRow number={number} />}
      <Block>
        <ButtonRow>
          <SendOutButton document={document} />
          {actions.map((action) => (
            <Button key={action.label} kind="outline" {...action} style={styles.action} />
          ))}
        </ButtonRow>
        {pageCount === 0 && <Banner icon="image-off-outline" text={t('vault.detail.noPages')} />}
        <PageViewer key={version} paths={pagePathsOf(document)} />
      </Block>
    </>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
