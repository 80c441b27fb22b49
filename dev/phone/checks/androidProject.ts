import { readdirSync, readFileSync } from 'node:fs';
import { name as appName } from '../../../app.json';
import { projectFiles } from '../command';
import { NATIVE_PACKAGES } from '../nativePackages';
import { differences, unmet, type Problems } from '../problems';
import { readXml } from '../xml';

const RELEASE_PERMISSIONS = [
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'FOREGROUND_SERVICE_MICROPHONE',
  'POST_NOTIFICATIONS',
  'RECORD_AUDIO',
  'WAKE_LOCK',
].map(name => `android.permission.${name}`);

const FOLD_AND_ROTATE = [
  'orientation',
  'screenLayout',
  'screenSize',
  'smallestScreenSize',
];
/** Anything but AppCompat's resources and Android's own. */
const OWN_RESOURCE = /^@\w+\/(?!abc_)/;

export function checkAndroidProject(): Problems {
  const activity = readXml('android/app/src/main/AndroidManifest.xml').find(
    ({ name }) => name === 'activity',
  );
  const handled = activity?.attributes['android:configChanges'].split('|');
  const [activityPath] = projectFiles('android/*/MainActivity.kt');
  return [
    ...differences(
      'The release manifest',
      releasePermissions(),
      RELEASE_PERMISSIONS,
    ),
    ...missingResources(),
    ...unmet({
      'folding and rotating keep the activity': FOLD_AND_ROTATE.every(change =>
        handled?.includes(change),
      ),
      'the activity starts the component of app.json': readFileSync(
        activityPath,
        'utf8',
      ).includes(`"${appName}"`),
    }),
  ];
}

/** Merges our manifests and the npm packages' as Gradle would. Maven's are out of sight. */
function releasePermissions(): string[] {
  const libraryManifests = NATIVE_PACKAGES.map(
    name => `node_modules/${name}/android/src/main`,
  ).flatMap(folder =>
    readdirSync(folder)
      .filter(file => file.startsWith('AndroidManifest'))
      .map(file => `${folder}/${file}`),
  );
  const asked = new Set<string>();
  const removed = new Set<string>();
  for (const { name, attributes } of [
    ...projectFiles('android/*/AndroidManifest.xml'),
    ...libraryManifests,
  ].flatMap(readXml)) {
    if (name === 'uses-permission') {
      (attributes['tools:node'] === 'remove' ? removed : asked).add(
        attributes['android:name'],
      );
    }
  }
  return [...asked].filter(permission => !removed.has(permission));
}

function missingResources(): Problems {
  const defined = projectFiles('android/*/res/*').flatMap(path => {
    const [, type, fileName] = path.match(/\/res\/([a-z]+)[^/]*\/(\w+)/)!;
    return type === 'values'
      ? readXml(path).map(
          ({ name, attributes }) => `@${name}/${attributes.name}`,
        )
      : `@${type}/${fileName}`;
  });
  return projectFiles('android/*.xml').flatMap(path =>
    readXml(path)
      .flatMap(({ attributes, text }) => [text, ...Object.values(attributes)])
      .filter(value => OWN_RESOURCE.test(value) && !defined.includes(value))
      .map(value => `${path} names ${value}, which does not exist`),
  );
}
