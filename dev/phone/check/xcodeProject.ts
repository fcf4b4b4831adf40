import {PBXNativeTarget, XcodeProject} from '@bacons/xcode';
import fs from 'node:fs';
import path from 'node:path';
import {assertNoProblems, listFiles, readText} from './support';

/** Returns the paths of the files that the app target compiles or copies. */
const listBuiltFiles = (): string[] => {
  const project = XcodeProject.open('ios/Cyclora.xcodeproj/project.pbxproj');
  const target = project.rootObject.props.targets[0] as PBXNativeTarget;
  return [target.getSourcesBuildPhase(), target.getResourcesBuildPhase()]
    .flatMap(phase => phase.props.files)
    .map(file => path.join('ios', file.props.fileRef?.props.path ?? ''));
};

export const checkXcodeProject = (): void => {
  const builtFiles = listBuiltFiles();
  assertNoProblems(
    'The Xcode project refers to missing files',
    builtFiles.filter(file => !fs.existsSync(file)),
  );
  assertNoProblems(
    'The Xcode project leaves out files',
    listFiles(
      ['ios/Cyclora'],
      /\.(swift|xcstrings|xcprivacy|storyboard)$/,
    ).filter(file => !builtFiles.includes(file)),
  );
  const infoPlist = readText('ios/Cyclora/Info.plist');
  assertNoProblems(
    'UIAppFonts leaves out fonts',
    builtFiles.filter(
      file =>
        file.endsWith('.ttf') &&
        !infoPlist.includes(`>${path.basename(file)}<`),
    ),
  );
};
