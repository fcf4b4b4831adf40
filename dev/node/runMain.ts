/** Runs a command's entry point, and ends the process with the message of any error that it throws. */
export const runMain = async (
  main: () => void | Promise<void>,
): Promise<void> => {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  }
};
