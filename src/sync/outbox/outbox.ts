import type { StoreApi } from 'zustand/vanilla';

import { ApiError } from '../../api/apiError';
import type { Picture } from '../../device/device';
import { backoffMs, coalesced } from '../pacing';

import { deliver, type Transport } from './deliver';
import { type Parcel, type Sender, standingOf } from './parcel';
import {
  type KeyValueStorage,
  type OutboxState,
  ParcelShelf,
  StorageFullError,
} from './parcelShelf';
import { keepPictures, type PictureFiles, removePictures } from './pictures';
import { type Answer, subjectsOf, type Work } from './work';

/** How long a flow waits for the server before it says "pending sync". */
export const PATIENCE_MS = 6000;

interface OutboxParts {
  storage: KeyValueStorage;
  files: PictureFiles;
  transport: Transport;
}

/** Keeps signed work on the device until the server has it. */
export class Outbox {
  private readonly shelf: ParcelShelf;
  private readonly answers = new Map<string, Promise<Answer>>();
  private readonly awaited = new Map<string, (answer: Answer) => void>();
  private sender: Sender | null = null;
  private lastSeq = 0;
  private failedRounds = 0;
  private nextRound: ReturnType<typeof setTimeout> | undefined;

  private constructor(private readonly parts: OutboxParts) {
    this.shelf = new ParcelShelf(parts.storage);
  }

  static async open(parts: OutboxParts): Promise<Outbox> {
    const outbox = new Outbox(parts);
    await outbox.shelf.load();
    outbox.lastSeq = outbox.shelf.parcels.at(-1)?.seq ?? 0;
    return outbox;
  }

  get state(): StoreApi<OutboxState> {
    return this.shelf.state;
  }

  /** Tries what is waiting now, whatever the backoff. */
  readonly send: () => Promise<void> = coalesced(() => this.sendRound());

  /** Null stops the sending. Nothing stored is touched. */
  sendAs(sender: Sender | null): void {
    this.sender = sender;
    void this.send();
  }

  /**
   * Stores the work, then gives the server's answer if it comes soon. The same id gets the same
   * answer, unless it was refused: then the new work takes its place. `related` names records that
   * it touches without naming them.
   */
  submit(work: Work, pictures: Picture[], related: string[] = []): Promise<Answer> {
    const { id } = work.body;
    const known = this.answers.get(id);
    if (known) return known;

    const answer = this.store(work, pictures, related).then(() => this.awaitAnswer(id));
    this.answers.set(id, answer);
    answer.then(
      ({ outcome }) => outcome === 'refused' && this.answers.delete(id),
      () => this.answers.delete(id),
    );
    return answer;
  }

  /** Sends what other accounts of the company left waiting. It arrives held. */
  async takeOver(): Promise<void> {
    const { sender } = this;
    if (!sender) return;
    for (const parcel of this.shelf.parcels) {
      if (parcel.maker.companyId !== sender.companyId) continue;
      if (standingOf(parcel, sender.id) !== 'leftBehind') continue;
      await this.shelf.put({ ...parcel, senderId: sender.id });
    }
    await this.send();
  }

  async resend(id: string): Promise<void> {
    const parcel = this.shelf.find(id);
    if (parcel?.status !== 'refused' || !this.sender) return;
    await this.shelf.put({ ...parcel, ...UNSENT, senderId: this.sender.id });
    await this.send();
  }

  /** Drops a parcel that the server has answered. A waiting one cannot be dropped. */
  async discard(id: string): Promise<void> {
    const parcel = this.shelf.find(id);
    if (!parcel || parcel.status === 'waiting') return;
    await this.shelf.remove(id);
    await removePictures(this.parts.files, parcel.pictures);
  }

  private async store(work: Work, pictures: Picture[], related: string[]): Promise<void> {
    const { sender: maker, parts } = this;
    if (!maker) throw new Error('Sign in again to save this.');
    const { id } = work.body;
    const earlier = this.shelf.find(id);
    if (earlier && earlier.status !== 'refused') return;

    const seq = ++this.lastSeq;
    const subjects = [...new Set([...subjectsOf(work), ...related])];
    const kept = await keepPictures(parts.files, work, pictures).catch((error: unknown) => {
      throw new StorageFullError(error);
    });
    try {
      await this.shelf.put({
        version: 1,
        id,
        seq,
        maker,
        senderId: maker.id,
        subjects,
        ...kept,
        ...UNSENT,
      });
    } catch (error) {
      await removePictures(parts.files, kept.pictures);
      throw error;
    }
    await removePictures(parts.files, earlier?.pictures ?? []);
  }

  private awaitAnswer(id: string): Promise<Answer> {
    return new Promise((resolve) => {
      const answerWith = (answer: Answer): void => {
        clearTimeout(patience);
        this.awaited.delete(id);
        resolve(answer);
      };
      const patience = setTimeout(() => answerWith({ outcome: 'pending' }), PATIENCE_MS);
      this.awaited.set(id, answerWith);
      if (!this.parts.transport.isOnline()) answerWith({ outcome: 'pending' });
      void this.send().then(() => {
        if (this.awaited.get(id) === answerWith) answerWith({ outcome: 'pending' });
      });
    });
  }

  private async sendRound(): Promise<void> {
    clearTimeout(this.nextRound);
    const delayed = new Set<string>();
    let unanswered = 0;

    for (const parcel of this.shelf.parcels) {
      if (parcel.status !== 'waiting' || parcel.senderId !== this.sender?.id) continue;
      const mustWait = parcel.subjects.some((subject) => delayed.has(subject));
      const result = mustWait ? 'stuck' : await this.attempt(parcel);
      if (result === 'answered') continue;
      for (const subject of parcel.subjects) delayed.add(subject);
      // One silence may be this parcel's own trouble. Two mean that the server is away.
      if (result === 'unanswered' && ++unanswered === 2) break;
    }

    if (delayed.size === 0) this.failedRounds = 0;
    else this.nextRound = setTimeout(this.send, backoffMs(this.failedRounds++));
  }

  private async attempt(parcel: Parcel): Promise<'answered' | 'unanswered' | 'stuck'> {
    try {
      const verdict = await deliver(parcel, {
        ...this.parts,
        shelf: this.shelf,
        isAwaited: () => this.awaited.has(parcel.id),
        isSenderSignedIn: () => this.sender?.id === parcel.senderId,
      });
      this.awaited.get(parcel.id)?.(verdict);
      return 'answered';
    } catch (error) {
      if (isServerAway(error)) return 'unanswered';
      await this.markStuck(parcel.id, error as Error);
      return 'stuck';
    }
  }

  private async markStuck(id: string, error: Error): Promise<void> {
    const parcel = this.shelf.find(id);
    if (!parcel) return;
    const reason = { code: 'stuck', message: error.message };
    // A failed write already shows as `full`.
    await Promise.allSettled([this.shelf.put({ ...parcel, reason })]);
  }
}

const UNSENT = { uploads: {}, posted: false, status: 'waiting', reason: null } as const;

function isServerAway(error: unknown): boolean {
  return error instanceof ApiError && (error.unreachable || [401, 408, 429].includes(error.status));
}
