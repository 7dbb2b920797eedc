declare function print(text: string): void;

/** Prints the result of main as JSON, or fails the run if it rejects. */
export function runMain(main: () => Promise<unknown>): void {
  main().then(
    result => print(JSON.stringify(result)),
    error =>
      setTimeout(() => {
        throw error;
      }, 0),
  );
}
