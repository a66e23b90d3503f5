import path from 'node:path';
import { difference } from 'es-toolkit/array';
import { runReactNativeScript } from './commands';
import { listCaptures, listFiles, readText } from './files';

const JAVA_SPECS_PATH =
  'android/app/build/generated/source/codegen/java/com/facebook/fbreact/specs';
const OBJECTIVE_C_SPECS_PATH = 'build/generated/ios/ReactCodegen/AlcoveSpecs/AlcoveSpecs.h';

/** Runs codegen, then compares its output with the implementations of the app's own modules. */
export function checkTurboModules(appDirectory: string, outputDirectory: string): string[] {
  const args = ['--path', appDirectory, '--targetPlatform', 'all', '--outputPath', outputDirectory];
  runReactNativeScript('scripts/generate-codegen-artifacts.js', args, appDirectory);
  const header = readText(path.join(outputDirectory, OBJECTIVE_C_SPECS_PATH));

  return listFiles(path.join(appDirectory, 'src/native/specs'), ['.ts']).flatMap((file) => {
    const name = path.parse(file).name.replace(/^Native/, '');
    const javaSpec = readText(
      path.join(outputDirectory, JAVA_SPECS_PATH, `Native${name}Spec.java`),
    );
    // A module that iOS lacks is loaded with `TurboModuleRegistry.get`, which can return null.
    const isAndroidOnly = !readText(file).includes('getEnforcing');
    return [
      ...checkAndroidModule(appDirectory, name, javaSpec),
      ...(isAndroidOnly ? [] : checkIosModule(appDirectory, name, header)),
    ];
  });
}

export function checkAndroidModule(appDirectory: string, name: string, javaSpec: string): string[] {
  const androidDirectory = path.join(appDirectory, 'android');
  const expectedMethods = listCaptures(javaSpec, /public abstract .* (\w+)\(/g);
  const methods = listCaptures(
    readSource(androidDirectory, `${name}Module.kt`),
    /override fun (\w+)/g,
  );
  const isRegistered = readSource(androidDirectory, 'AlcovePackage.kt').includes(`::${name}Module`);

  return [
    ...difference(expectedMethods, methods).map(
      (method) => `${name}Module.kt does not implement ${method}`,
    ),
    ...(isRegistered ? [] : [`${name} is not registered in AlcovePackage.kt`]),
  ];
}

export function checkIosModule(appDirectory: string, name: string, header: string): string[] {
  const [protocol = ''] = listCaptures(
    header,
    new RegExp(`@protocol Native${name}Spec (.*?)@end`, 'gs'),
  );
  const selectors = listSelectors(readSource(path.join(appDirectory, 'ios'), `${name}Module.mm`));
  const isRegistered = readText(path.join(appDirectory, 'package.json')).includes(
    `"${name}": "${name}Module"`,
  );

  return [
    ...difference(listSelectors(protocol), selectors).map(
      (selector) => `${name}Module.mm does not implement ${selector}`,
    ),
    ...(isRegistered ? [] : [`${name} is not registered in codegenConfig.ios.modulesProvider`]),
  ];
}

function listSelectors(objectiveC: string): string[] {
  return listCaptures(objectiveC, /^- \([^)]*\)([^;{]+)/gm).map(
    (signature) => signature.match(/\w+:(?=\()/g)?.join('') ?? signature.trim(),
  );
}

/** Returns an empty string if no file under `directory` is called `fileName`. */
function readSource(directory: string, fileName: string): string {
  const files = listFiles(directory, [path.extname(fileName)]);
  const sourceFile = files.find((file) => path.basename(file) === fileName);
  return sourceFile ? readText(sourceFile) : '';
}
