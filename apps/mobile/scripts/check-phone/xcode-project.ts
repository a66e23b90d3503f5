import { existsSync } from 'node:fs';
import path from 'node:path';
import {
  PBXFileReference,
  PBXSourcesBuildPhase,
  XCBuildConfiguration,
  XcodeProject,
} from '@bacons/xcode';
import { difference, uniq } from 'es-toolkit/array';
import { listCaptures, listFiles, readText } from './files';

const PATH_SETTINGS = ['CODE_SIGN_ENTITLEMENTS', 'INFOPLIST_FILE', 'SWIFT_OBJC_BRIDGING_HEADER'];
const PODFILE_PATH_PATTERN = /(?:require_relative|:path =>) '([^']+)'/g;

export function checkXcodeProject(appDirectory: string): string[] {
  const iosDirectory = path.join(appDirectory, 'ios');
  const project = XcodeProject.open(path.join(iosDirectory, 'Alcove.xcodeproj/project.pbxproj'));
  const sourceFiles = listFiles(iosDirectory, ['.swift', '.m', '.mm']);
  const namedPaths = [
    ...listReferencedPaths(project),
    ...listCaptures(readText(path.join(iosDirectory, 'Podfile')), PODFILE_PATH_PATTERN),
  ].map((namedPath) => path.resolve(iosDirectory, namedPath));
  // `pod install` creates this directory.
  const podsDirectory = path.join(iosDirectory, 'Pods');

  return [
    ...difference(sourceFiles, listCompiledFiles(project)).map(
      (file) => `${file} is not compiled by the Xcode project`,
    ),
    ...uniq(namedPaths)
      .filter((namedPath) => !namedPath.startsWith(podsDirectory) && !existsSync(namedPath))
      .map((namedPath) => `${namedPath} does not exist`),
  ];
}

function listCompiledFiles(project: XcodeProject): string[] {
  return [...project.values()]
    .filter((object) => PBXSourcesBuildPhase.is(object))
    .flatMap((phase) => phase.props.files.map((buildFile) => buildFile.props.fileRef))
    .filter((reference) => PBXFileReference.is(reference))
    .map((reference) => reference.getRealPath());
}

function listReferencedPaths(project: XcodeProject): string[] {
  return [...project.values()].flatMap((object) => {
    if (PBXFileReference.is(object) && object.props.sourceTree === '<group>')
      return object.getRealPath();
    if (!XCBuildConfiguration.is(object)) return [];
    return Object.entries(object.props.buildSettings)
      .filter(([name]) => PATH_SETTINGS.includes(name))
      .map(([, value]) => String(value));
  });
}
