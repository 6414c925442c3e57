export type Stop = () => void;

type Listener<Value> = (value: Value) => unknown;

interface Emitter<Value> {
  on(listener: Listener<Value>): Stop;
  /** Waits for every listener, then rejects if any of them failed. */
  emit(value: Value): Promise<void>;
}

export function createEmitter<Value>(): Emitter<Value> {
  const listeners = new Set<Listener<Value>>();
  return {
    on(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async emit(value) {
      const calls = [...listeners].map(async (listener) => listener(value));
      await Promise.allSettled(calls);
      await Promise.all(calls);
    },
  };
}

export function stopAll(stops: readonly Stop[]): Stop {
  return () => stops.forEach((stop) => stop());
}
