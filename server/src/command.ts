/** Runs a program's main function, and ends a failure with its message alone. */
export function runCommand(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof Error && error.message ? error.message : error);
    process.exit(1);
  });
}
