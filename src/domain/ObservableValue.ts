import EventEmitter from 'eventemitter3';

/** The shape that React's useSyncExternalStore reads. */
export interface Observable<T> {
  getValue: () => T;
  /** Returns the unsubscribe function. */
  subscribe: (listener: () => void) => () => void;
}

export class ObservableValue<T> implements Observable<T> {
  private readonly emitter = new EventEmitter<'change'>();

  constructor(private value: T) {}

  getValue = (): T => this.value;

  subscribe = (listener: () => void): (() => void) => {
    this.emitter.on('change', listener);
    return () => {
      this.emitter.off('change', listener);
    };
  };

  setValue(value: T): void {
    if (value !== this.value) {
      this.value = value;
      this.emitter.emit('change');
    }
  }
}
