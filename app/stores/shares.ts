import { i18n } from '@/config/i18n';
import { services } from '@/services/device/services';
import type { Share } from '@/services/device/share-sheet';
import { prepareFiles } from '@/services/prepare-files';
import type { Stop } from '@/utils/emitter';
import { Failure } from '@/utils/failure';
import { isPicture } from '@/utils/local-file';

import { goTo } from './navigation-store';
import { useSession } from './session-store';
import { showFailure, showToast } from './toast-store';
import { queueLetter } from './uploads-store';

/** Photos that are shared together are the pages of one letter. Anything else is one of its own. */
function splitIntoLetters({ text, files }: Share): Share[] {
  const others = files.filter((file) => !isPicture(file));
  return [
    { text: text.trim(), files: [] },
    { text: '', files: files.filter(isPicture) },
    ...others.map((file) => ({ text: '', files: [file] })),
  ].filter((letter) => letter.text || letter.files.length > 0);
}

async function receive(share: Share): Promise<void> {
  const letters = splitIntoLetters(share);
  if (letters.length === 0) return showFailure(new Failure('fileUnreadable'));

  const ids: string[] = [];
  for (const { text, files } of letters) {
    try {
      ids.push(await queueLetter({ text, files: await prepareFiles(files) }));
    } catch (error) {
      showFailure(error);
    }
  }
  if (ids.length === 0) return;
  goTo('inbox', ids.length === 1 ? ids[0] : null);
  if (!useSession.getState().credentials) showToast(i18n.t('inbox.queued.untilSignIn'));
}

export function startShares(): Stop {
  return services().shareSheet.onShare(receive);
}
