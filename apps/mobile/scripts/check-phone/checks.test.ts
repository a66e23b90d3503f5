import {
  cpSync,
  mkdirSync,
  mkdtempSync,
  realpathSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { beforeEach, describe, expect, it } from 'vitest';
import { findUnlinkedDependencies } from './autolinking';
import { GENERATED_DIRECTORIES } from './files';
import { checkGradleProject } from './gradle-project';
import { compileBundle, findDevModules, hasHermesCompiler } from './release-bundle';
import { checkSyntax } from './syntax';
import { checkAndroidModule, checkIosModule } from './turbo-modules';
import { checkXcodeProject } from './xcode-project';

const sourceDirectory = path.resolve(__dirname, '../..');
let appDirectory: string;

// Each test damages its own copy of the native projects.
beforeEach(() => {
  const rootDirectory = realpathSync(mkdtempSync(path.join(tmpdir(), 'alcove-check-phone-test-')));
  appDirectory = path.join(rootDirectory, 'apps/mobile');
  mkdirSync(appDirectory, { recursive: true });
  symlinkSync(
    path.join(sourceDirectory, '../../node_modules'),
    path.join(rootDirectory, 'node_modules'),
  );
  for (const name of ['android', 'assets', 'ios', 'package.json']) {
    cpSync(path.join(sourceDirectory, name), path.join(appDirectory, name), {
      recursive: true,
      filter: (source) => !GENERATED_DIRECTORIES.includes(path.basename(source)),
    });
  }
  return () => rmSync(rootDirectory, { recursive: true });
});

function writeFile(relativePath: string, text: string): string {
  const file = path.join(appDirectory, relativePath);
  writeFileSync(file, text);
  return file;
}

function deleteFile(relativePath: string): string {
  const file = path.join(appDirectory, relativePath);
  rmSync(file);
  return file;
}

describe('checkSyntax', () => {
  it.each([
    ['android/Broken.kt', 'fun run() { val = 1 }'],
    ['android/Broken.kt', 'fun run(count: Int {}'],
    ['ios/Broken.swift', 'func run() { let = }'],
    ['ios/Broken.swift', 'func run(count: Int {}'],
  ])('reports %s holding "%s"', (relativePath, source) => {
    const file = writeFile(relativePath, source);

    expect(checkSyntax(appDirectory)).toContain(`${file}:1: syntax error`);
  });
});

describe('checkXcodeProject', () => {
  it('reports a source file outside the project', () => {
    const file = writeFile('ios/Alcove/Unlisted.swift', '');

    expect(checkXcodeProject(appDirectory)).toContain(
      `${file} is not compiled by the Xcode project`,
    );
  });

  it.each([
    'ios/Alcove/AppDelegate.swift',
    'ios/Alcove/Alcove.entitlements',
    'assets/fonts/BricolageGrotesque-Bold.ttf',
  ])('reports that %s is missing', (relativePath) => {
    const file = deleteFile(relativePath);

    expect(checkXcodeProject(appDirectory)).toContain(`${file} does not exist`);
  });
});

describe('checkGradleProject', () => {
  it('reports a source file outside the source set', () => {
    const file = writeFile('android/app/Misplaced.kt', 'package com.alcove');

    expect(checkGradleProject(appDirectory)).toContainEqual(
      expect.stringContaining(`${file} is not in`),
    );
  });

  it.each([
    'android/app/proguard-rules.pro',
    'android/app/src/main/java/com/alcove/BootReceiver.kt',
  ])('reports that %s is missing', (relativePath) => {
    const file = deleteFile(relativePath);

    expect(checkGradleProject(appDirectory)).toContain(`${file} does not exist`);
  });

  it('reports an undefined resource', () => {
    deleteFile('android/app/src/main/res/xml/data_extraction_rules.xml');

    expect(checkGradleProject(appDirectory)).toContain(
      'resource xml/data_extraction_rules is not defined',
    );
  });
});

describe('findUnlinkedDependencies', () => {
  it('reports only the platform on which a native dependency is not linked', () => {
    const dependencies = { 'react-native-keychain': { platforms: { android: {}, ios: null } } };

    const problems = findUnlinkedDependencies(appDirectory, { dependencies });

    expect(problems.filter((problem) => problem.includes('keychain'))).toEqual([
      'react-native-keychain is not autolinked on ios',
    ]);
  });
});

describe('Turbo modules', () => {
  it('reports a method that the Kotlin module lacks', () => {
    const javaSpec =
      'public abstract void consumeLink(Promise p);\npublic abstract void clearLink();';

    expect(checkAndroidModule(appDirectory, 'AssistantShortcuts', javaSpec)).toEqual([
      'AssistantShortcutsModule.kt does not implement clearLink',
    ]);
  });

  it('reports a selector that the Objective-C++ module lacks', () => {
    const header = [
      '@protocol NativeAssistantShortcutsSpec <RCTTurboModule>',
      '- (void)consumeLink:(id)resolve reject:(id)reject;',
      '- (void)consumeLink:(id)scheme resolve:(id)resolve reject:(id)reject;',
      '@end',
    ].join('\n');

    expect(checkIosModule(appDirectory, 'AssistantShortcuts', header)).toEqual([
      'AssistantShortcutsModule.mm does not implement consumeLink:resolve:reject:',
    ]);
  });

  it.each([
    ['Android', checkAndroidModule],
    ['iOS', checkIosModule],
  ])('reports a module that is not registered on %s', (_platform, checkModule) => {
    expect(checkModule(appDirectory, 'Unlisted', '')).toEqual([
      expect.stringContaining('Unlisted is not registered'),
    ]);
  });
});

describe('release bundle', () => {
  it("finds the workspaces' dev modules and no others", () => {
    const devModules = [
      '/dev/alcove/apps/mobile/dev/index.js',
      '/dev/alcove/packages/crypto/dev/fake.ts',
    ];
    const otherModules = [
      '/dev/alcove/apps/mobile/src/devices/trust.ts',
      '/dev/alcove/node_modules/a/dev/b.js',
    ];

    expect(findDevModules([...devModules, ...otherModules], '/dev/alcove/apps/mobile')).toEqual(
      devModules,
    );
  });

  it.runIf(hasHermesCompiler)('rejects a bundle that Hermes cannot compile', () => {
    const bundlePath = writeFile('main.bundle', 'var url = import.meta.url;');

    expect(() => compileBundle(bundlePath)).toThrow(/error: .*import\.meta/);
  });
});
