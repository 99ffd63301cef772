const repeatsIn = values => values.length - new Set(values).size;

/** Compares what was confirmed and received with what the platforms hold and the phones show. */
export async function judge({
  creator,
  accounts,
  phones,
  confirmed,
  incoming,
}) {
  const posts = accounts.flatMap(account => account.posted());
  const shown = phones.flatMap(phone => phone.list('replies'));
  const isPostOf = (post, { item, body }) =>
    post.parentId === item.externalId && post.text === body;
  const isPosted = reply => posts.some(post => isPostOf(post, reply));
  const showsFailed = ({ replyId, body }) =>
    shown.some(
      reply =>
        reply.id === replyId && reply.state === 'failed' && reply.body === body,
    );
  const onPhones = phones.map(
    phone => new Set(phone.list('items').map(item => item.externalId)),
  );

  return {
    // Each item is answered once. Where two phones race, one wins and the other keeps its text.
    delivered: new Set(confirmed.filter(isPosted).map(({ item }) => item.id))
      .size,
    duplicatePosts: repeatsIn(posts.map(post => post.parentId)),
    unconfirmedPosts: posts.filter(
      post => !confirmed.some(reply => isPostOf(post, reply)),
    ).length,
    lostReplies: confirmed.filter(
      reply => !isPosted(reply) && !showsFailed(reply),
    ).length,
    postedButShownFailed: confirmed.filter(
      reply => isPosted(reply) && showsFailed(reply),
    ).length,
    missingItems: incoming.filter(id => !onPhones.every(ids => ids.has(id)))
      .length,
    duplicateItems: repeatsIn(
      (await creator.stored('items')).map(item => item.externalId),
    ),
  };
}
