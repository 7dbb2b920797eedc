import type { Observable } from '../domain/ObservableValue';

export interface SoftKeyboard {
  /** In points; 0 while hidden. Android leaves out the navigation bar below the keyboard. */
  readonly height: Observable<number>;
}
