import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { resolve, sep } from 'node:path';

const appDirectory = resolve(import.meta.dirname, '..');
const rootDirectory = resolve(appDirectory, '../..');
const hermescDirectory = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const hermesc = resolve(
  rootDirectory,
  `node_modules/hermes-compiler/hermesc/${hermescDirectory}/hermesc`,
);

function runCommand(command: string, args: string[]): void {
  execFileSync(command, args, { cwd: appDirectory, stdio: 'inherit' });
}

function assertNoDevSources(sourceMapPath: string): void {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  const devSource = sources.find((path) => path.startsWith(resolve(rootDirectory, 'dev') + sep));
  if (devSource) throw new Error(`The release bundle includes ${devSource}.`);
}

for (const platform of ['ios', 'android']) {
  const outputDirectory = resolve(appDirectory, 'out', platform);
  const bundlePath = resolve(outputDirectory, 'main.js');
  const bytecodePath = resolve(outputDirectory, 'main.hbc');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  runCommand('npx', [
    'react-native',
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${outputDirectory}`,
  ]);
  assertNoDevSources(`${bundlePath}.map`);
  runCommand(hermesc, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath]);
  console.log(
    `${platform}: ${(statSync(bytecodePath).size / 1e6).toFixed(1)} MB of Hermes bytecode`,
  );
}
