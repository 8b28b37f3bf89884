/** Call when a drag starts: a browser takes the release of the mouse for a click. */
export function ignoreClickAfterDrag(): void {
  const ended = new AbortController();
  const options = { capture: true, signal: ended.signal };
  addEventListener('click', (event) => event.stopPropagation(), options);
  addEventListener('pointerup', () => setTimeout(() => ended.abort()), options);
  for (const next of ['pointerdown', 'keydown'])
    addEventListener(next, () => ended.abort(), options);
}
