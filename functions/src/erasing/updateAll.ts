import type { Query } from 'firebase-admin/firestore';
import { ignoreLostRace } from '../store/documents';

const PAGE = 500;

/** The change must take each document out of the query, or this never ends. */
export async function updateAll(
  query: Query,
  changeOf: (id: string) => object,
): Promise<void> {
  const nextPage = async () => (await query.select().limit(PAGE).get()).docs;
  for (let page = await nextPage(); page.length > 0; page = await nextPage()) {
    const batch = query.firestore.batch();
    page.forEach(({ ref, id, updateTime }) =>
      batch.update(ref, { ...changeOf(id) }, { lastUpdateTime: updateTime }),
    );
    await batch.commit().catch(ignoreLostRace);
  }
}
