// What `expo prebuild` would write into the native projects, worked out without Xcode or Gradle.
import { execFileSync } from 'node:child_process';

let ios, android;

beforeAll(() => {
  const printed = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    env: { ...process.env, EXPO_NO_DOTENV: '1', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
  });
  ({ ios, android } = JSON.parse(printed)._internal.modResults);
});

test('the iOS app uses scenes, without which iOS 27 does not launch it', () => {
  const { UISceneConfigurations } = ios.infoPlist.UIApplicationSceneManifest;
  expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toHaveLength(1);
});

test('iOS may run the background task', () => {
  expect(ios.infoPlist.UIBackgroundModes).toContain('processing');
  expect(ios.infoPlist.BGTaskSchedulerPermittedIdentifiers).toHaveLength(1);
});

test('iOS is told why the calendar is wanted, and Reminders is not asked for', () => {
  expect(ios.infoPlist.NSCalendarsFullAccessUsageDescription).toContain('saved deadlines');
  expect(ios.infoPlist.NSRemindersFullAccessUsageDescription).toBeUndefined();
});

test('Android does not mirror the layout, and does not back the session up', () => {
  expect(android.manifest.manifest.application[0].$).toMatchObject({
    'android:supportsRtl': 'false',
    'android:allowBackup': 'false',
  });
});

test('Android lets storage pass its default of 6 MB', () => {
  const size = android.gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB');
  expect(Number(size.value)).toBeGreaterThan(6);
});
