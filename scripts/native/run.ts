import { program } from 'commander';

// Capacitor's command line needs it.
const MINIMUM_NODE = 22;

await program
  .name('npm run native --')
  .description('Generate the Android and iOS projects. Nothing is compiled.')
  .option('--operator <file>', "the operator's name, logo and addresses", 'operator.json')
  .action(async ({ operator: operatorFile }: { operator: string }) => {
    if (parseInt(process.versions.node) < MINIMUM_NODE) {
      throw new Error(`This needs Node ${MINIMUM_NODE} or newer, and runs on ${process.versions.node}.`);
    }
    const { generateProjects } = await import('./generate');
    const { operator, version, firebase } = await generateProjects(operatorFile);
    console.log(`android/ and ios/ hold ${operator.name} ${version}, which talks to ${operator.app.apiUrl}.`);
    for (const platform of ['android', 'ios'] as const) {
      if (!firebase[platform]) console.log(`No push on ${platform}: app.firebase.${platform} is not set.`);
    }
  })
  .parseAsync()
  .catch((error: unknown) => program.error(error instanceof Error ? error.message : String(error)));
