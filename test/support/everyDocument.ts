import { COLLECTION_NAMES } from '../../src/domain/records/collections';

/** The paths of all documents that hold one of `words` in their path or fields. A tombstone's own id is let pass. */
export async function documentsNaming(db, words, under = '') {
  const queries = [
    ...(await db.listCollections()),
    ...COLLECTION_NAMES.map(name => db.collectionGroup(name)),
  ];
  const found = await Promise.all(queries.map(query => query.get()));
  return found
    .flatMap(({ docs }) => docs)
    .filter(doc => {
      const place = doc.get('deleted') ? doc.ref.parent.path : doc.ref.path;
      const text = place + JSON.stringify(doc.data());
      return place.startsWith(under) && words.some(word => text.includes(word));
    })
    .map(doc => doc.ref.path);
}
