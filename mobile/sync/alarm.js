/** A sleep that can be cut short. A ring with nobody asleep ends the next sleep at once. */
export function createAlarm() {
  const sleepers = new Set();
  let hasRung = false;
  const wakeSleepers = () => sleepers.forEach((wake) => wake());

  return {
    /** With no `ms`, it sleeps until rung. */
    sleep(ms) {
      if (hasRung) {
        hasRung = false;
        return Promise.resolve();
      }
      return new Promise((resolve) => {
        const wake = () => {
          clearTimeout(timer);
          sleepers.delete(wake);
          resolve();
        };
        const timer = ms === undefined ? undefined : setTimeout(wake, ms);
        sleepers.add(wake);
      });
    },

    ring() {
      hasRung = sleepers.size === 0;
      wakeSleepers();
    },

    /** Unlike a ring, it is not remembered. */
    wakeSleepers,
  };
}
