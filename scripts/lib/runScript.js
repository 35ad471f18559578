/** Runs a command's `main`, and reports a failure by its message and the exit code. */
export async function runScript(main) {
  try {
    await main();
  } catch (error) {
    console.error([error.message, error.cause?.message].filter(Boolean).join(': '));
    process.exitCode = 1;
  }
}
