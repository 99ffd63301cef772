import { runTask } from '../../functions/src/tasks';

/**
 * Runs a task on a worker that stops for good after `steps` writes and platform calls, with no
 * chance to tidy up. True if it died.
 */
export function runDyingTask(server, task, steps) {
  return new Promise((resolve, reject) => {
    let left = steps;
    function survives() {
      if (left-- <= 0) {
        resolve(true);
      }
      return left >= 0;
    }
    function batch() {
      const real = server.db.batch();
      const commit = real.commit.bind(real);
      return Object.assign(real, {
        commit: () => (survives() ? commit() : new Promise(() => {})),
      });
    }
    function locate(url) {
      if (!survives()) {
        throw new Error('The worker is dead.');
      }
      return server.outbound.locate(url);
    }
    const db = new Proxy(server.db, {
      get: (real, name) =>
        name === 'batch' ? batch : real[name]?.bind?.(real) ?? real[name],
    });
    runTask(
      { ...server, db, outbound: { ...server.outbound, locate } },
      task,
    ).then(() => resolve(false), reject);
  });
}
