import { SPARE_KEY } from './keys';
import { ifPossible, type KeyValue } from './keyValue';

const FILLER = ' '.repeat(32_768);

/** Room set aside in the store, because even a deletion has to write before it frees anything. */
export class SpareRoom {
  private isKept = false;

  constructor(private readonly store: KeyValue) {}

  keep(): void {
    if (this.isKept) return;
    ifPossible(() => {
      if (this.store.getString(SPARE_KEY) === undefined) this.store.set(SPARE_KEY, FILLER);
      this.isKept = true;
    });
  }

  release(): void {
    this.isKept = false;
    ifPossible(() => this.store.remove(SPARE_KEY));
  }
}
