import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const projectDirectory = path.resolve(__dirname, '..');

function readProjectFile(relativePath: string): string {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

function findUsageDescriptionKeys(relativePath: string): string[] {
  return [
    ...(readProjectFile(relativePath).match(/NS\w+UsageDescription/g) ?? []),
  ].sort();
}

const fontFileNames = readdirSync(
  path.join(projectDirectory, 'assets/fonts'),
).filter(name => name.endsWith('.ttf'));

test.each(fontFileNames)(
  'bundles and registers %s in the iOS project',
  fileName => {
    expect(
      readProjectFile('ios/Readdress.xcodeproj/project.pbxproj'),
    ).toContain(`${fileName} in Resources`);
    expect(readProjectFile('ios/Readdress/Info.plist')).toContain(
      `<string>${fileName}</string>`,
    );
  },
);

const swiftFileNames = readdirSync(
  path.join(projectDirectory, 'ios/Readdress'),
).filter(name => name.endsWith('.swift'));

test.each(swiftFileNames)('compiles %s in the iOS project', fileName => {
  expect(readProjectFile('ios/Readdress.xcodeproj/project.pbxproj')).toContain(
    `${fileName} in Sources`,
  );
});

test.each(['en', 'es'])(
  'has a text for every iOS usage description in %s',
  language => {
    expect(
      findUsageDescriptionKeys(
        `ios/Readdress/${language}.lproj/InfoPlist.strings`,
      ),
    ).toEqual(findUsageDescriptionKeys('ios/Readdress/Info.plist'));
  },
);

test('raises the deployment target of every Pods target', () => {
  expect(readProjectFile('ios/Podfile')).toMatch(
    /pods_project\.targets\.flat_map\(&:build_configurations\)[^]+'IPHONEOS_DEPLOYMENT_TARGET'\] = /,
  );
});
