import { MobileProject } from '@trapezedev/project';
import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { loadOperator } from '../../server/services/plumbing/operator-file';
import { packagePath, VERSION } from '../../server/utils/package';
import { configureAndroid, existingAppId } from './android';
import type { AppBuild } from './app-build';
import { cap, writeCapacitorConfig, writeWebApp } from './capacitor';
import { readFirebaseFiles } from './firebase-files';
import { configureIos } from './ios';

/** Creates `android/` and `ios/` in the working folder, or updates them and keeps what an IDE has added. */
export async function generateProjects(operatorFile: string): Promise<AppBuild> {
  const operator = await loadOperator(operatorFile);
  const build = { operator, version: VERSION, firebase: await readFirebaseFiles(operator) };
  const existing = await existingAppId();
  if (existing !== undefined && existing !== operator.app.id) {
    throw new Error(`android/ and ios/ belong to ${existing}. Remove them to make ${operator.app.id}.`);
  }

  execSync('npm run --silent build app', { cwd: packagePath('.'), stdio: 'inherit' });
  await writeWebApp(packagePath('dist/app'), build);
  await writeCapacitorConfig(build);
  for (const platform of ['android', 'ios']) if (!existsSync(platform)) cap('add', platform);

  // Trapeze otherwise logs every edit.
  process.env.VERBOSE = 'false';
  const project = new MobileProject(process.cwd(), {
    android: { path: 'android' },
    ios: { path: 'ios/App' },
  });
  await project.load();
  if (!project.android || !project.ios) throw new Error('Capacitor made no projects.');
  await configureAndroid(project.android.getAndroidManifest(), build);
  await configureIos(project.ios, build);
  await project.commit();

  // Last, since it takes the Swift package's iOS version from the Xcode project.
  cap('sync');
  return build;
}
