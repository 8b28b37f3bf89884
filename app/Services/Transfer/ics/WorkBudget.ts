import { Refusal } from '../Refusal';
import { LeftOut } from './remarks';

const STEPS_PER_ITEM = 1_000_000;
const STEPS_PER_FILE = 60_000_000;

/** Bounds the work that a file's repeats can ask for. A step is about one day looked at. */
export class WorkBudget {
  private spent = 0;
  private spentBeforeItem = 0;

  beginItem(): void {
    this.spentBeforeItem = this.spent;
  }

  spend(steps: number): void {
    this.spent += steps;
    if (this.spent > STEPS_PER_FILE) {
      throw new Refusal('tooLarge', 'It has too many repeats to read at once. Export it in parts.');
    }
    if (this.spent - this.spentBeforeItem > STEPS_PER_ITEM) throw new LeftOut('tooComplex');
  }
}
