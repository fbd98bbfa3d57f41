/**
 * Runs the writes that arrive together in one SQLite transaction, so that they share one flush to
 * disk. Each has a savepoint of its own, and none is answered before the commit.
 *
 * `confirmCommit` throws if a commit would not last.
 */
export function createGroupCommit({ db, file, confirmCommit }) {
  const [begin, commit, rollback, savepoint, release, rollbackToSavepoint] = [
    "begin immediate",
    "commit",
    "rollback",
    "savepoint job",
    "release job",
    "rollback to job",
  ].map((statement) => file.prepare(statement));
  let waiting = [];

  /** Gives the function that settles the job's promise. */
  async function attempt({ work, resolve, reject }, connection) {
    savepoint.run();
    try {
      const result = await work(connection);
      release.run();
      return () => resolve(result);
    } catch (error) {
      // On a full disk SQLite drops the whole transaction, and the other jobs' work with it.
      if (!file.inTransaction) throw error;
      rollbackToSavepoint.run();
      release.run();
      return () => reject(error);
    }
  }

  async function commitTogether(jobs, connection) {
    const outcomes = [];
    begin.run();
    try {
      for (const job of jobs) outcomes.push(await attempt(job, connection));
      // Beforehand, or a sync would show the phone a write that it was told had failed.
      confirmCommit();
      commit.run();
    } finally {
      if (file.inTransaction) rollback.run();
    }
    return outcomes;
  }

  async function flush() {
    const jobs = waiting;
    waiting = [];
    try {
      const outcomes = await db.connection().execute((held) => commitTogether(jobs, held));
      outcomes.forEach((settle) => settle());
    } catch (error) {
      jobs.forEach((job) => job.reject(error));
    }
  }

  return (work) =>
    new Promise((resolve, reject) => {
      if (waiting.push({ work, resolve, reject }) === 1) setImmediate(flush);
    });
}
