import configPlugins from 'expo/config-plugins.js';
import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { describe, test } from 'node:test';

import { assertIncludesAll } from './assert-includes-all.mjs';
import { listThemeFontFamilies } from './fonts.mjs';
import { readProjectFile, resolveProjectPath } from './project.mjs';

const MAIN_DIRECTORY = 'android/app/src/main';
const REMOVED_PERMISSIONS = ['READ_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW', 'WRITE_EXTERNAL_STORAGE'];
const REQUIRED_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'CHANGE_NETWORK_STATE',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'RECORD_AUDIO',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
  'WAKE_LOCK',
];

const manifestXml = readProjectFile(MAIN_DIRECTORY, 'AndroidManifest.xml');

const getPermissionName = (attributes) => attributes['android:name'].replace('android.permission.', '');

// "mipmap-anydpi-v26/ic_launcher.xml" becomes "@mipmap/ic_launcher".
const getResourceReference = (filePath) => `@${filePath.split(/[-/]/)[0]}/${path.parse(filePath).name}`;

describe('Android project', async () => {
  const { manifest } = await configPlugins.XML.parseXMLAsync(manifestXml);
  const application = manifest.application[0].$;
  const permissions = manifest['uses-permission'].map((element) => element.$);

  test('declares the required permissions', () => {
    const declaredPermissions = permissions.filter((attributes) => attributes['tools:node'] !== 'remove');

    assertIncludesAll(declaredPermissions.map(getPermissionName), REQUIRED_PERMISSIONS);
  });

  test('removes the unused permissions that libraries declare', () => {
    const removedPermissions = permissions.filter((attributes) => attributes['tools:node'] === 'remove');

    assertIncludesAll(removedPermissions.map(getPermissionName), REMOVED_PERMISSIONS);
  });

  test('excludes app data from backups', () => {
    assert.equal(application['android:allowBackup'], 'false');
    assert.equal(application['android:dataExtractionRules'], '@xml/data_extraction_rules');
  });

  test('forbids cleartext traffic in a release build', () => {
    assert.equal(application['android:usesCleartextTraffic'], 'false');
  });

  test('does not sign a release build with the debug key', () => {
    assert.doesNotMatch(readProjectFile('android/app/build.gradle'), /signingConfigs\.debug/);
  });

  test('has each resource file that the manifest references', () => {
    const filePaths = readdirSync(resolveProjectPath(MAIN_DIRECTORY, 'res'), { recursive: true });

    assertIncludesAll(filePaths.map(getResourceReference), manifestXml.match(/@(drawable|mipmap|xml)\/\w+/g));
  });

  test('embeds each font of the theme', () => {
    const expectedFileNames = listThemeFontFamilies().map((family) => `${family}.ttf`);

    assertIncludesAll(readdirSync(resolveProjectPath(MAIN_DIRECTORY, 'assets/fonts')), expectedFileNames);
  });
});
