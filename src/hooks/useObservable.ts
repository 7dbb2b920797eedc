import { useSyncExternalStore } from 'react';
import type { Observable } from '../domain/ObservableValue';

export function useObservable<T>(observable: Observable<T>): T {
  return useSyncExternalStore(observable.subscribe, observable.getValue);
}
