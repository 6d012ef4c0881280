/** `npm run -s inspect -- <command> [arguments]`: runs the product's own code and prints JSON. */

/** What each command's file exports. The result is printed as JSON on standard output. */
interface CommandModule {
  runCommand(commandArguments: string[]): unknown;
}

const COMMAND_LOADERS: Record<string, () => Promise<CommandModule>> = {
  import: () => import('./import'),
  scan: () => import('./scan'),
  match: () => import('./match'),
  rules: () => import('./rules'),
  bank: () => import('./bank'),
  draft: () => import('./draft'),
};

async function main(): Promise<void> {
  const [commandName = '', ...commandArguments] = process.argv.slice(2);
  const loadCommand = Object.hasOwn(COMMAND_LOADERS, commandName) && COMMAND_LOADERS[commandName];
  if (!loadCommand) {
    throw new Error(`Usage: npm run -s inspect -- ${Object.keys(COMMAND_LOADERS).join('|')}`);
  }
  const { runCommand } = await loadCommand();
  process.stdout.write(`${JSON.stringify(await runCommand(commandArguments))}\n`);
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
