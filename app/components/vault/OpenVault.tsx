import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LockButton } from '@/components/lock/LockButton';
import { TwoPages } from '@/components/pages/TwoPages';
import { AddButton } from '@/components/ui/AddButton';
import { GoneNotice } from '@/components/ui/GoneNotice';
import { Notice } from '@/components/ui/Notice';
import { Pending } from '@/components/ui/Pending';
import type { Filing } from '@/hooks/use-filing';
import type { Pages } from '@/hooks/use-two-pages';
import { documentsQuery } from '@/services/documents';

import { DocumentActions } from './DocumentActions';
import { DocumentDetail } from './DocumentDetail';
import { DocumentList } from './DocumentList';
import { Renewals } from './Renewals';

interface Props {
  readonly pages: Pages;
  readonly onFile: Filing['start'];
}

export function OpenVault({ pages, onFile }: Props): ReactNode {
  const { t } = useTranslation();
  const query = useQuery(documentsQuery);
  const documents = query.data;
  const selected = documents?.find(({ id }) => id === pages.selectedId);
  const title = t('common.tabs.documents');

  const list = documents ? (
    <>
      <DocumentList
        documents={documents}
        selectedId={pages.selectedId}
        onSelect={pages.select}
        empty={
          <Notice icon="passport" title={t('vault.empty.title')} text={t('vault.empty.text')} />
        }
      />
      <AddButton label={t('vault.add')} onPress={() => onFile('add')} />
    </>
  ) : (
    <Pending query={query} />
  );

  function detail(): ReactNode {
    if (selected) return <DocumentDetail key={selected.id} document={selected} onFile={onFile} />;
    if (pages.selectedId) return documents ? <GoneNotice /> : <Pending query={query} />;
    return <Renewals />;
  }

  return (
    <TwoPages
      pages={pages}
      title={title}
      actions={<LockButton />}
      list={list}
      detailTitle={t('vault.detail.title')}
      detailActions={
        <>
          {selected && (
            <DocumentActions
              key={selected.id}
              document={selected}
              onFile={onFile}
              onDeleted={pages.close}
            />
          )}
          {!pages.isSplit && <LockButton />}
        </>
      }
      detail={detail()}
    />
  );
}
