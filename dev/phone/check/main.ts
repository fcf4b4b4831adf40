// Checks all of the phone builds that needs neither Xcode nor the Android SDK. Arguments select checks by name.
import {runMain} from '../../node/runMain';
import {checkBundles} from './bundles';
import {checkCpp, checkVcpkgManifest} from './cpp';
import {checkAutolinking, checkCodegen, checkNitrogen} from './generatedCode';
import {assertNoProblems} from './support';
import {checkNativeSyntax} from './syntax';
import {checkWorklets} from './worklets';
import {checkXcodeProject} from './xcodeProject';

const CHECKS: Record<string, () => void | Promise<void>> = {
  syntax: checkNativeSyntax,
  worklets: checkWorklets,
  xcode: checkXcodeProject,
  vcpkg: checkVcpkgManifest,
  nitrogen: checkNitrogen,
  autolinking: checkAutolinking,
  codegen: checkCodegen,
  cpp: checkCpp,
  bundles: checkBundles,
};

runMain(async () => {
  const selectedNames = process.argv.slice(2);
  assertNoProblems(
    'Unknown checks',
    selectedNames.filter(name => !Object.hasOwn(CHECKS, name)),
  );
  for (const name of selectedNames.length > 0
    ? selectedNames
    : Object.keys(CHECKS)) {
    const startTimeMs = Date.now();
    await CHECKS[name]();
    console.log(
      `${name}: passed in ${Math.round((Date.now() - startTimeMs) / 1000)} s`,
    );
  }
});
