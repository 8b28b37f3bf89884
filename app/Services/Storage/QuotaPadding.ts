import { PADDING_KEY } from './keys';
import { ignoreErrors, isFull, type KeyValue } from './keyValue';

const FULL_SIZE = 32_768;
const STEP = 512;

/** Room held back in the store, because even a deletion has to write before it frees anything. */
export class QuotaPadding {
  private isWhole = false;

  constructor(private readonly store: KeyValue) {}

  /** Holds back as much as will fit. */
  restore(): void {
    if (this.isWhole) return;
    const held = this.store.getString(PADDING_KEY)?.length ?? 0;
    for (let size = FULL_SIZE; size > 0 && size >= held; size -= STEP) {
      try {
        if (size > held) this.store.set(PADDING_KEY, ' '.repeat(size));
        this.isWhole = size === FULL_SIZE;
        return;
      } catch (error) {
        if (!isFull(error)) return;
      }
    }
  }

  release(): void {
    this.isWhole = false;
    ignoreErrors(() => this.store.remove(PADDING_KEY));
  }
}
