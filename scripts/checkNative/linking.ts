import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { nativeLibraries, readJson, type Parsed } from './files';

const CODEGEN = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';

const node = (...flags: string[]): string => execFileSync(process.execPath, flags, { encoding: 'utf8', stdio: 'pipe' });

const { project, dependencies: linked } = JSON.parse(node('node_modules/react-native/cli.js', 'config'));

test('autolinking finds both projects, and every native library for both', () => {
  assert.equal(project.android.applicationId, 'app.quickpoll');
  assert.match(project.ios.xcodeProject.name, /^QuickPoll\./);
  assert.deepEqual(Object.keys(linked).sort(), nativeLibraries.sort());
  for (const [name, { platforms }] of Object.entries<Parsed>(linked)) {
    assert.ok(platforms.ios?.podspecPath && platforms.android?.packageInstance, `${name} lacks a platform`);
  }
});

test("Xcode uploads symbols to Crashlytics only when Firebase's file is there", () => {
  const { scriptPhases } = linked['@react-native-firebase/crashlytics'].platforms.ios;
  assert.equal(scriptPhases.length, existsSync('ios/GoogleService-Info.plist') ? 1 : 0);
});

test('app.json holds a bare host name, and a Bugsnag key or none', () => {
  const { serverHost, bugsnagApiKey } = readJson('app.json');
  assert.match(serverHost, /^[a-z\d-]+(\.[a-z\d-]+)+$/, 'serverHost takes no scheme, port or path');
  assert.match(bugsnagApiKey, /^([a-f\d]{32})?$/, 'bugsnagApiKey is 32 hex digits, or empty');
});

for (const platform of ['ios', 'android']) {
  test(`codegen turns every library's specs into ${platform} sources`, context => {
    const outDir = mkdtempSync(join(tmpdir(), 'quick-poll-codegen-'));
    context.after(() => rmSync(outDir, { recursive: true }));
    // Without -f, React Native's own sources are written into node_modules.
    node(CODEGEN, '-p', '.', '-t', platform, '-o', outDir, '-f');

    const generated = readdirSync(outDir, { recursive: true, encoding: 'utf8' }).join('\n');
    for (const name of nativeLibraries) {
      const { codegenConfig } = readJson(`node_modules/${name}/package.json`);
      if (!codegenConfig || codegenConfig.includesGeneratedCode) continue;
      assert.ok(generated.includes(codegenConfig.name), `nothing was generated for ${name}`);
    }
  });
}
