import { useMemo } from 'react';

import type { Book } from '@Planner/Book';
import type { Moment } from '@Types/time';

import { usePlanner } from './usePlanner';

/**
 * What `read` finds in the book, read again when the book, the minute or `read` changes. The book
 * changes in place, and every change comes with a new `now`.
 */
export function useBook<Result>(read: (book: Book, now: Moment) => Result): Result {
  const book = usePlanner((state) => state.book);
  const now = usePlanner((state) => state.now);
  return useMemo(() => read(book, now), [read, book, now]);
}
