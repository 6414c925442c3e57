import type { FileContent } from '@/services/device/files';
import type { Pickers } from '@/services/device/pickers';
import type { LocalFile } from '@/utils/local-file';

import { chooseFiles, IS_IN_BROWSER } from '../browser/browser-files';
import type { FilesStandIn } from './files';

type Choice = FileContent[] | Promise<FileContent[]>;

export interface PickersStandIn extends Pickers {
  /** What the user chooses next. With nothing set, a browser asks and a test backs out. */
  willChoose(choice: Choice): void;
}

export function createPickersStandIn(files: FilesStandIn): PickersStandIn {
  const choices: Choice[] = [];

  async function pick(accept: string, limit: number): Promise<LocalFile[]> {
    const choice = choices.shift() ?? (IS_IN_BROWSER ? chooseFiles(accept, limit > 1) : []);
    return (await choice).map(files.add);
  }

  return {
    willChoose: (choice) => choices.push(choice),
    pickPhotos: (limit) => pick('image/*', limit),
    pickFile: () => pick('application/pdf,image/*', 1),
  };
}
