import plist from '@expo/plist';
import configPlugins from 'expo/config-plugins.js';
import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { describe, test } from 'node:test';

import { assertIncludesAll } from './assert-includes-all.mjs';
import { listThemeFontFamilies } from './fonts.mjs';
import { readProjectFile, resolveProjectPath } from './project.mjs';

// The icon library's pod copies this file, so the Xcode project does not list it.
const ICON_FONT_FILE = 'MaterialDesignIcons.ttf';
const USAGE_DESCRIPTION_KEYS = [
  'NSCameraUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSMotionUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const readPlist = (fileName) => plist.default.parse(readProjectFile('ios/Bendwell', fileName));

// "Figtree_700Bold.ttf" becomes "Figtree-Bold".
const getPostScriptName = (fileName) => path.parse(fileName).name.replace(/_\d+/, '-');

function listResourcePaths() {
  const { getPbxproj, unquote } = configPlugins.IOSConfig.XcodeUtils;
  const project = getPbxproj(resolveProjectPath());

  return project.pbxResourcesBuildPhaseObj().files.map(({ value: buildFileId }) => {
    const { fileRef } = project.pbxBuildFileSection()[buildFileId];

    return resolveProjectPath('ios', unquote(project.pbxFileReferenceSection()[fileRef].path));
  });
}

describe('iOS project', () => {
  const info = readPlist('Info.plist');
  const resourcePaths = listResourcePaths();
  const resourceNames = resourcePaths.map((resourcePath) => path.basename(resourcePath));

  test('has a usage description for each permission', () => {
    const nonEmptyKeys = Object.keys(info).filter((key) => info[key]);

    assertIncludesAll(nonEmptyKeys, USAGE_DESCRIPTION_KEYS);
  });

  test('compiles a handler for each permission that the app requests', () => {
    const [, handlerList] = readProjectFile('ios/Podfile').match(/setup_permissions\(\[(.*?)\]\)/s);

    assertIncludesAll(handlerList.match(/\w+/g), ['Camera', 'Microphone', 'Notifications']);
  });

  test('has the push notification entitlement', () => {
    assert.ok(readPlist('Bendwell.entitlements')['aps-environment']);
  });

  test('excludes the offline copy from backups', () => {
    assert.equal(info.RCTAsyncStorageExcludeFromBackup, true);
  });

  test('keeps HTTP responses out of the disk cache', () => {
    assert.match(readProjectFile('ios/Bendwell/AppDelegate.swift'), /URLCache\.shared = .*diskCapacity: 0\)/);
  });

  test('forbids cleartext traffic in a release build', () => {
    const enabledExceptions = Object.entries(info.NSAppTransportSecurity).filter(([, value]) => value);

    assert.deepEqual(enabledExceptions, []);
  });

  test('has each resource file that the project references', () => {
    const missingPaths = resourcePaths.filter((resourcePath) => !existsSync(resourcePath));

    assert.deepEqual(missingPaths, []);
  });

  test('embeds the privacy manifest', () => {
    assertIncludesAll(resourceNames, ['PrivacyInfo.xcprivacy']);
  });

  test('registers the icon font and each font of the theme', () => {
    assertIncludesAll(info.UIAppFonts.map(getPostScriptName), ['MaterialDesignIcons', ...listThemeFontFamilies()]);
  });

  test('embeds each registered font', () => {
    assertIncludesAll([...resourceNames, ICON_FONT_FILE], info.UIAppFonts);
  });

  // React Native Firebase's build phase puts the file's text inside a single-quoted string.
  test('has no apostrophe in firebase.json', () => {
    assert.doesNotMatch(readProjectFile('firebase.json'), /'/);
  });
});
