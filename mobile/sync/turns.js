/** Returns `inTurn(job)`, which runs each job once those before it have ended, well or badly. */
export function createTurns() {
  let lastTurn = Promise.resolve();
  return (job) => {
    const turn = lastTurn.then(job);
    lastTurn = turn.catch(() => {});
    return turn;
  };
}
