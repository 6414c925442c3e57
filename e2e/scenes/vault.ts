import { expect } from '@playwright/test';

import { PASSPORT_TEXT } from '../../server/test/vault/samples';
import { specimenPassport } from '../../server/test/vault/specimens';
import { fileDocument } from '../../server/test/vault/steps';

async function openVault({ page, t }) {
  await page.getByRole('tab', { name: t('common.tabs.more') }).click();
  await page.getByRole('button', { name: t('common.more.documents.title') }).click();
}

async function unlockVault({ page, t }) {
  await openVault({ page, t });
  await page.getByRole('button', { name: t('common.lock.unlock'), exact: true }).click();
  await page.getByRole('button', { name: t('vault.add') }).waitFor();
}

async function openPassport({ page, t }) {
  await unlockVault({ page, t });
  await page
    .getByRole('button', { name: t('vault.types.passport') })
    .first()
    .click();
  await expect(page.getByRole('button', { name: t('vault.detail.renew') })).toBeInViewport({
    ratio: 1,
  });
}

async function startAdding({ page, t }) {
  await unlockVault({ page, t });
  await page.getByRole('button', { name: t('vault.add') }).click();
}

async function handOverPassport(page, button) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: button }).click();
  const { content, ...file } = await specimenPassport();
  await (await chooser).setFiles({ ...file, buffer: content });
}

export const scenes = [
  { name: 'vault-locked', who: 'parent', open: openVault },
  { name: 'vault', who: 'parent', open: unlockVault },
  { name: 'vault-empty', who: 'parent', hasOwnFamily: {}, open: unlockVault },
  { name: 'vault-document', who: 'parent', open: openPassport },
  {
    name: 'vault-page',
    who: 'parent',
    async open({ page, t }) {
      await openPassport({ page, t });
      await page.getByRole('button', { name: t('capture.pages.enlarge', { number: 1 }) }).click();
      await page.getByRole('button', { name: t('capture.pages.zoomIn') }).click();
    },
  },
  {
    name: 'vault-own',
    who: 'sibling',
    hasOwnFamily: {},
    async open({ page, t, family: { parent, sibling } }) {
      const profile = (await parent.snapshot()).members.find(({ id }) => id === sibling.id);
      await parent.put(`/children/${sibling.id}`, { ...profile, birthDate: '2008-06-02' });
      await fileDocument(parent, sibling, { files: [await specimenPassport()] });
      await page.getByRole('button', { name: t('common.openPrivateSpace') }).click();
      await page.getByRole('button', { name: t('common.lock.unlock'), exact: true }).click();
      await page.getByRole('tab', { name: t('chat.private.tabs.documents') }).click();
      await page.getByRole('button', { name: t('vault.types.passport') }).click();
    },
  },
  { name: 'vault-add', who: 'parent', open: startAdding },
  {
    name: 'vault-camera',
    who: 'parent',
    async open({ page, t }) {
      await startAdding({ page, t });
      await page.getByRole('button', { name: t('capture.takePhoto') }).click();
      await handOverPassport(page, t('capture.camera.shutter'));
      await page.getByRole('button', { name: t('common.done') }).waitFor();
    },
  },
  {
    name: 'vault-card',
    who: 'parent',
    async open({ page, t, server }) {
      await server.controls.scriptModel('transcribePicture', { answer: PASSPORT_TEXT });
      await startAdding({ page, t });
      await handOverPassport(page, t('capture.pickFile'));
      await page.getByText(t('vault.filing.fromMachineZone')).waitFor();
    },
  },
];
