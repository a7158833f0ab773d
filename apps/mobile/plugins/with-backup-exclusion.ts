import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

// op-sqlite resolves `location` against Library, and the document files are in Documents.
function createSwiftSource(directoryName: string): string {
  return `    for parentDirectory in [URL.libraryDirectory, URL.documentsDirectory] {
      var directory = parentDirectory.appendingPathComponent("${directoryName}", isDirectory: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try? FileManager.default.createDirectory(at: directory, withIntermediateDirectories: true)
      try? directory.setResourceValues(resourceValues)
    }`;
}

/**
 * Excludes `directoryName` from iOS backups, as `allowBackup: false` does on Android. The keychain entries
 * that name each user's database stay on the phone, so another phone could neither open nor erase a restored one.
 */
export const withBackupExclusion: ConfigPlugin<string> = (config, directoryName) =>
  withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'backup-exclusion',
      src: modConfig.modResults.contents,
      newSrc: createSwiftSource(directoryName),
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });
