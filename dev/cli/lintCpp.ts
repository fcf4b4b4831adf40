// Checks the format of all C++ files, then runs clang-tidy on those that the development build compiles.
import {execFileSync} from 'node:child_process';
import {configureEngineBuild} from '../node/engineBuild';
import {ENGINE_BUILD_DIRECTORY} from '../node/paths';
import {runMain} from '../node/runMain';

const listSourceFiles = (): string[] =>
  execFileSync('git', ['ls-files', '-z', '*.cpp', '*.hpp', ':!*/generated/*'], {
    encoding: 'utf8',
  })
    .split('\0')
    .filter(path => path !== '');

runMain(() => {
  execFileSync(
    'clang-format',
    ['--dry-run', '--Werror', ...listSourceFiles()],
    {stdio: 'inherit'},
  );
  configureEngineBuild();
  execFileSync('run-clang-tidy', ['-quiet', '-p', ENGINE_BUILD_DIRECTORY], {
    stdio: 'inherit',
  });
});
