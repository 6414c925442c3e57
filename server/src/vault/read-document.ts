import { type DocumentReading, mayOwnDocuments } from '@pencilled/core/documents';
import type { Card } from '@pencilled/core/proposals';
import { NO_REMARKS } from '@pencilled/core/remarks';

import type { Viewer } from '../access';
import type { Context } from '../context';
import { listMembers } from '../family/members';
import { readText } from '../files/read-text';
import { askModel } from '../model/gateway';
import { isMonthFirstIn } from '../reading/letter';
import { checkReading } from './check-reading';
import type { Scan } from './scans';

async function readDocument(
  context: Context,
  viewer: Viewer,
  text: string,
): Promise<DocumentReading> {
  const { language, timeZone } = viewer.household;
  const input = { text, language, today: viewer.today, isMonthFirst: isMonthFirstIn(timeZone) };
  const answer = await askModel(context, viewer.id, (model, signal) =>
    model.findInDocument(input, signal),
  );
  const members = await listMembers(context, viewer);
  return checkReading(input, answer, members.filter(mayOwnDocuments));
}

/** Saves nothing: the parent confirms the reading first. */
export async function readScan(
  context: Context,
  viewer: Viewer,
  scan: Scan,
): Promise<DocumentReading> {
  return readDocument(context, viewer, await readText(context, viewer.id, scan));
}

/** The card for an identity document that was sent to the Inbox or the chat. */
export async function readDocumentCard(
  context: Context,
  viewer: Viewer,
  text: string,
): Promise<Card> {
  const { document, sourcePhrase, phraseStart } = await readDocument(context, viewer, text);
  const change = { kind: 'addDocument', document } as const;
  return { change, sourcePhrase, phraseStart, remarks: NO_REMARKS };
}
