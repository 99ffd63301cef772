import type { Server } from '../server';
import { workspaceRef } from '../store/documents';

export async function sponsorKeywordsOf(
  server: Server,
  workspaceId: string,
): Promise<string[]> {
  const notes = workspaceRef(server, workspaceId)
    .collection('knowledge')
    .where('category', '==', 'sponsor_note');
  const { docs } = await notes.select('keywords').get();
  // Rules cannot check the type of every entry in a list.
  return docs
    .flatMap(note => note.get('keywords') ?? [])
    .filter(keyword => typeof keyword === 'string');
}
