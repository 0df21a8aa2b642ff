/** Resolves once pending state has been drawn. Await it before long synchronous work. */
export function waitForPaint(): Promise<void> {
  // The first callback runs before the next frame is drawn, and the second after it.
  return new Promise((resolve) =>
    requestAnimationFrame(() => requestAnimationFrame(() => resolve())),
  );
}
