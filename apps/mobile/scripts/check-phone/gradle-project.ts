import { existsSync } from 'node:fs';
import path from 'node:path';
import { difference, uniq } from 'es-toolkit/array';
import { listCaptures, listFiles, readText } from './files';

const GRADLE_PATH_PATTERN = /\b(?:file|includeBuild)\("([^"]+)"\)/g;
const MANIFEST_CLASS_PATTERN = /android:name="\.([\w.]+)"/g;
const RESOURCE_REFERENCE_PATTERN =
  /(?:@|(?<!\.)\bR\.)((?:array|color|drawable|mipmap|raw|string|style|xml)[/.]\w+)/g;
const VALUE_RESOURCE_PATTERN = /<(?:string-)?(array|color|string|style) name="(\w+)"/g;

export function checkGradleProject(appDirectory: string): string[] {
  const androidDirectory = path.join(appDirectory, 'android');
  const mainDirectory = path.join(androidDirectory, 'app/src/main');
  const namedPaths = [...listGradlePaths(androidDirectory), ...listManifestSources(mainDirectory)];

  return [
    ...listFiles(androidDirectory, ['.kt'])
      .filter((file) => !isInPackageDirectory(file, mainDirectory))
      .map((file) => `${file} is not in its package's directory of the main source set`),
    ...namedPaths
      .filter((namedPath) => !existsSync(namedPath))
      .map((namedPath) => `${namedPath} does not exist`),
    ...difference(listUsedResources(mainDirectory), listDefinedResources(mainDirectory)).map(
      (resource) => `resource ${resource} is not defined`,
    ),
  ];
}

function isInPackageDirectory(file: string, mainDirectory: string): boolean {
  const [packageName = ''] = listCaptures(readText(file), /^package (\S+)/gm);
  return path.dirname(file) === path.join(mainDirectory, 'java', ...packageName.split('.'));
}

function listGradlePaths(androidDirectory: string): string[] {
  return listFiles(androidDirectory, ['.gradle']).flatMap((script) =>
    listCaptures(readText(script), GRADLE_PATH_PATTERN).map((namedPath) =>
      path.resolve(path.dirname(script), namedPath),
    ),
  );
}

function listManifestSources(mainDirectory: string): string[] {
  const manifest = readText(path.join(mainDirectory, 'AndroidManifest.xml'));
  return listCaptures(manifest, MANIFEST_CLASS_PATTERN).map((className) =>
    path.join(mainDirectory, 'java/com/alcove', `${className.replaceAll('.', '/')}.kt`),
  );
}

function listUsedResources(mainDirectory: string): string[] {
  const references = listFiles(mainDirectory, ['.kt', '.xml']).flatMap((file) =>
    listCaptures(readText(file), RESOURCE_REFERENCE_PATTERN),
  );
  const resources = uniq(references.map((reference) => reference.replace('.', '/')));
  // AppCompat defines the resources with this prefix.
  return resources.filter((resource) => !resource.includes('/abc_'));
}

function listDefinedResources(mainDirectory: string): string[] {
  return listFiles(path.join(mainDirectory, 'res'), ['.png', '.xml']).flatMap((file) => {
    const [type = ''] = path.basename(path.dirname(file)).split('-');
    if (type !== 'values') return `${type}/${path.parse(file).name}`;
    return Array.from(readText(file).matchAll(VALUE_RESOURCE_PATTERN), (match) =>
      match.slice(1).join('/'),
    );
  });
}
