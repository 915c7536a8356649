/** Counts unanswered messages to the preview's SQLite worker. Call it before the page loads. */
export const trackDatabaseRequests = page =>
  page.addInitScript(() => {
    window.pendingRequestCount = 0;
    window.Worker = class extends Worker {
      constructor(...args) {
        super(...args);
        this.addEventListener('message', () => window.pendingRequestCount--);
      }

      postMessage(...args) {
        window.pendingRequestCount++;
        super.postMessage(...args);
      }
    };
  });

/** Waits for consecutive frames in which no query is pending and no heading moves. */
export const waitUntilIdle = page =>
  page.evaluate(async () => {
    const MIN_IDLE_FRAME_COUNT = 4;
    const serializeLayout = () =>
      JSON.stringify(
        [...document.querySelectorAll('h1')].map(heading =>
          heading.getBoundingClientRect(),
        ),
      );
    let idleFrameCount = 0;
    while (idleFrameCount < MIN_IDLE_FRAME_COUNT) {
      const previousLayout = serializeLayout();
      await new Promise(requestAnimationFrame);
      const isIdle =
        window.pendingRequestCount === 0 &&
        serializeLayout() === previousLayout;
      idleFrameCount = isIdle ? idleFrameCount + 1 : 0;
    }
  });
