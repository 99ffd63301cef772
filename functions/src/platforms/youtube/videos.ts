import * as v from 'valibot';
import { chunk } from '../../../../src/domain/lists';
import type { Subject } from '../../../../src/domain/records/inboxItem';
import { WebUrlSchema } from '../responses';
import type { YoutubeClient } from './client';
import { watchUrl } from './comments';

const VIDEOS_PER_CALL = 50;

const VideoSchema = v.object({
  id: v.string(),
  snippet: v.object({
    title: v.string(),
    thumbnails: v.optional(
      v.object({ medium: v.optional(v.object({ url: WebUrlSchema })) }),
    ),
  }),
});

export type Videos = Partial<Record<string, { title: string; image?: string }>>;

export async function learnVideos(
  client: YoutubeClient,
  videos: Videos,
  videoIds: string[],
): Promise<void> {
  for (const ids of chunk(
    [...new Set(videoIds)].filter(id => !videos[id]),
    VIDEOS_PER_CALL,
  )) {
    const { entries } = await client.list('videos', VideoSchema, {
      part: 'snippet',
      id: ids.join(','),
    });
    for (const id of ids) {
      const snippet = entries.find(video => video.id === id)?.snippet;
      videos[id] = {
        title: snippet?.title ?? 'Unavailable video',
        image: snippet?.thumbnails?.medium?.url,
      };
    }
  }
}

export function videoSubject(videos: Videos, id = ''): Subject | undefined {
  const video = videos[id];
  return video && { id, kind: 'video', url: watchUrl(id), ...video };
}
