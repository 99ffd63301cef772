import * as v from 'valibot';
import type { KeyValueStorage } from '../../device/storage';
import { pause } from '../../utils/waiting';
import { parseStored } from '../storage';
import type { Collection, Dated } from './Collection';

/** Android cannot read back a value past 2 MB, and a character can take three bytes. */
const CHUNK_CHARACTERS = 160_000;
const FIRST_SCREEN_RECORDS = 30;

/**
 * One collection in storage. A record stays in the chunk that it was first put in, so a change
 * rewrites one chunk. A small index holds the watermark and enough records for the first screen.
 */
export class Shelf<Record extends Dated> {
  private chunks: Set<string>[] = [];
  private readonly chunkOf = new Map<string, number>();
  private readonly changedIds = new Set<string>();
  private readonly recordsSchema;

  constructor(
    private readonly storage: KeyValueStorage,
    readonly prefix: string,
    schema: v.GenericSchema<unknown, Record>,
    private readonly keep = Infinity,
  ) {
    this.recordsSchema = v.array(schema);
  }

  /** Null if nothing is stored. Throws if what is stored is damaged. */
  async readIndex() {
    const text = await this.storage.getItem(`${this.prefix}index`);
    return text === null
      ? null
      : v.parse(
          v.object({
            watermark: v.number(),
            chunkCount: v.number(),
            newest: this.recordsSchema,
          }),
          JSON.parse(text),
        );
  }

  /** Throws if a chunk is damaged or missing. */
  async readRecords(chunkCount: number): Promise<Record[]> {
    const all: Record[] = [];
    for (let index = 0; index < chunkCount; index++) {
      // Lets the screen draw between chunks.
      await pause(0);
      const records = parseStored(
        this.recordsSchema,
        await this.storage.getItem(this.prefix + index),
      );
      if (!records) {
        throw new Error('A stored chunk is damaged.');
      }
      this.chunks[index] = new Set(records.map(record => record.id));
      records.forEach(record => this.chunkOf.set(record.id, index));
      all.push(...records);
    }
    return all;
  }

  markChanged(ids: Iterable<string>): void {
    for (const id of ids) {
      this.changedIds.add(id);
    }
  }

  /** For when storage no longer holds what was written: the next save writes everything. */
  startOver(ids: Iterable<string>): void {
    this.chunks = [];
    this.chunkOf.clear();
    this.markChanged(ids);
  }

  /** The writes that bring storage up to date, with the index last. */
  takeWrites(
    { confirmed, list }: Collection<Record>,
    watermark: number,
  ): [string, string][] {
    const tooOld = new Set(
      list()
        .slice(this.keep)
        .map(record => record.id),
    );
    const kept = (id: string) =>
      tooOld.has(id) ? undefined : confirmed.get(id);
    const changed = [...this.changedIds, ...tooOld];
    this.changedIds.clear();

    const homeless = changed.filter(id => !this.chunkOf.has(id) && kept(id));
    const dirty = new Set(changed.flatMap(id => this.chunkOf.get(id) ?? []));
    const texts = new Map<number, string>();
    const pack = (index: number, ids: string[]) => {
      const parts: string[] = [];
      const members = (this.chunks[index] = new Set());
      let size = 0;
      for (const id of ids) {
        const record = kept(id);
        this.chunkOf.delete(id);
        if (record && size >= CHUNK_CHARACTERS) {
          homeless.push(id);
        } else if (record) {
          const part = JSON.stringify(record);
          parts.push(part);
          size += part.length;
          members.add(id);
          this.chunkOf.set(id, index);
        }
      }
      texts.set(index, `[${parts.join(',')}]`);
    };
    const refill = (index: number) =>
      pack(index, [...(this.chunks[index] ?? []), ...homeless.splice(0)]);

    dirty.forEach(refill);
    for (
      let index = Math.max(0, this.chunks.length - 1);
      homeless.length > 0;
      index++
    ) {
      refill(index);
    }

    const newest =
      this.keep === Infinity
        ? []
        : list()
            .slice(0, FIRST_SCREEN_RECORDS)
            .flatMap(({ id }) => confirmed.get(id) ?? []);
    return [
      ...[...texts].map(([index, text]): [string, string] => [
        this.prefix + index,
        text,
      ]),
      [
        `${this.prefix}index`,
        JSON.stringify({ watermark, chunkCount: this.chunks.length, newest }),
      ],
    ];
  }
}
