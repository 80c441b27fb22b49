import { parse as parseXcodeProject } from '@bacons/xcode/json';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { parse as parsePlist } from 'plist';
import { name as appName, version } from '../../../app.json';
import { projectFiles } from '../command';
import { differences, unmet, type Problems } from '../problems';
import { readXml } from '../xml';

/** Expo's minimum. */
const IOS_VERSION = '16.4';
const RESOURCES = [
  '../assets/fonts',
  '../assets/model',
  `${appName}/Images.xcassets`,
  `${appName}/LaunchScreen.storyboard`,
  `${appName}/PrivacyInfo.xcprivacy`,
];

type XcodeObject = {
  isa: string;
  files: string[];
  fileRef: string;
  path: string;
  buildSettings?: Record<string, unknown>;
};

export function checkIosProject(): Problems {
  projectFiles(
    'ios/*.plist',
    'ios/*.storyboard',
    'ios/*.xcprivacy',
    'ios/*.xcscheme',
  ).forEach(readXml);
  const info = parsePlist(read(`${appName}/Info.plist`)) as Record<
    string,
    string[]
  >;
  const privacy = parsePlist(
    read(`${appName}/PrivacyInfo.xcprivacy`),
  ) as Record<string, unknown>;
  return [
    ...xcodeProjectProblems(),
    ...missingFiles(),
    ...differences(
      'UIAppFonts',
      info.UIAppFonts,
      readdirSync('assets/fonts').map(font => `fonts/${font}`),
    ),
    ...unmet({
      'the microphone has a reason': info.NSMicrophoneUsageDescription,
      'sound goes on with the screen locked':
        info.UIBackgroundModes?.includes('audio'),
      'the privacy manifest declares no tracking':
        privacy.NSPrivacyTracking === false,
      [`the pods target iOS ${IOS_VERSION}`]: read('Podfile').includes(
        `platform :ios, '${IOS_VERSION}'`,
      ),
      'the app starts the component of app.json': read(
        `${appName}/AppDelegate.swift`,
      ).includes(`"${appName}"`),
    }),
  ];
}

function read(path: string): string {
  return readFileSync(`ios/${path}`, 'utf8');
}

function xcodeProjectProblems(): Problems {
  const project = parseXcodeProject(
    read(`${appName}.xcodeproj/project.pbxproj`),
  );
  const byId = project.objects as unknown as Record<string, XcodeObject>;
  const objects = Object.values(byId);
  const resources = objects
    .filter(({ isa }) => isa === 'PBXResourcesBuildPhase')
    .flatMap(({ files }) => files.map(id => byId[byId[id].fileRef].path));
  const settingDiffers = (setting: string, expected: string): Problems =>
    differences(
      setting,
      objects
        .flatMap(({ buildSettings }) => buildSettings?.[setting] ?? [])
        .map(String),
      [expected],
    );
  return [
    ...differences('The app bundle', resources, RESOURCES),
    ...settingDiffers('IPHONEOS_DEPLOYMENT_TARGET', IOS_VERSION),
    ...settingDiffers('MARKETING_VERSION', version),
    ...settingDiffers('TARGETED_DEVICE_FAMILY', '1,2'),
  ];
}

function missingFiles(): Problems {
  const images = projectFiles('ios/*set/Contents.json').flatMap(path => {
    const contents: { images: { filename: string }[] } = JSON.parse(
      readFileSync(path, 'utf8'),
    );
    return contents.images.map(
      ({ filename }) => `${dirname(path)}/${filename}`,
    );
  });
  return [...RESOURCES.map(path => `ios/${path}`), ...images]
    .filter(path => !existsSync(path))
    .map(path => `${path} does not exist`);
}
