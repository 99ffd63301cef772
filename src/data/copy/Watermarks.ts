import type { Run } from '../whileOnline';
import { WATERMARK_MARGIN_MS, type Follower } from './Follower';

/** Works out, during one connection, how far each replica is sure to be complete. */
export class Watermarks {
  /** The server's time when the connection began. Zero until it is known. */
  startedAt = 0;
  private latestEdge = 0;
  private rereadTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly followers: Follower[],
    private readonly run: Run,
  ) {}

  advance(): void {
    // All listeners share one stream, so a time that one has reached, every caught-up one has.
    const reached = Math.max(
      this.startedAt,
      ...this.followers.map(follower => follower.latestUpdate),
    );
    for (const { isCaughtUp, replica, edges } of this.followers) {
      const recentEdges = edges.filter(
        edge => edge > this.startedAt - WATERMARK_MARGIN_MS,
      );
      if (isCaughtUp) {
        replica.advanceTo(
          Math.min(reached, ...recentEdges) - WATERMARK_MARGIN_MS,
        );
      }
      this.rereadAfter(recentEdges.at(-1) ?? 0);
    }
  }

  stop = (): void => clearTimeout(this.rereadTimer);

  /** Once nothing more can commit behind an edge, a new connection picks up whatever did. */
  private rereadAfter(edge: number): void {
    if (this.startedAt > 0 && edge > this.latestEdge && this.run.isCurrent()) {
      this.latestEdge = edge;
      this.stop();
      this.rereadTimer = setTimeout(this.run.restart, WATERMARK_MARGIN_MS);
    }
  }
}
