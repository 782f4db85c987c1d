type Write = () => Promise<void>;

export interface WriteQueue {
  /** Appends `write` and runs the queue, which also retries a failed write. */
  enqueue: (write: Write) => void;
  /** Runs the queue and resolves with whether it is empty afterwards. */
  flush: () => Promise<boolean>;
}

interface WriteQueueListener {
  onFailure: (error: unknown) => void;
  /** Called when the queue is empty again after a failure. */
  onRecovery: () => void;
}

/** Runs writes one at a time, in order. A failed write stays first until it succeeds. */
export function createWriteQueue({ onFailure, onRecovery }: WriteQueueListener): WriteQueue {
  const pendingWrites: Write[] = [];
  let hasFailed = false;
  let lastRun = Promise.resolve(true);

  async function runPendingWrites(): Promise<boolean> {
    try {
      while (pendingWrites[0] !== undefined) {
        await pendingWrites[0]();
        pendingWrites.shift();
      }
    } catch (error) {
      hasFailed = true;
      onFailure(error);
      return false;
    }
    if (hasFailed) {
      hasFailed = false;
      onRecovery();
    }
    return true;
  }

  function flush(): Promise<boolean> {
    lastRun = lastRun.then(runPendingWrites);
    return lastRun;
  }

  return {
    enqueue(write) {
      pendingWrites.push(write);
      void flush();
    },
    flush,
  };
}

export class UnsavedChangesError extends Error {
  constructor() {
    super('The write queue holds a write that failed');
  }
}

/** For operations that read the database and would miss the changes that are only in memory. */
export async function requireEmptyQueue(writeQueue: WriteQueue): Promise<void> {
  if (!(await writeQueue.flush())) {
    throw new UnsavedChangesError();
  }
}
