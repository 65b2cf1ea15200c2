import { CodeGenerator, withAppDelegate } from 'expo/config-plugins';

// The attribute covers everything below the directory, including the files of an earlier version. It
// is set on Documents because "Delete my data" removes the data directory along with its attributes.
const EXCLUSION_SOURCE = `    do {
      var documentsUrl = try FileManager.default.url(
        for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try documentsUrl.setResourceValues(resourceValues)
    } catch {
      NSLog("Setting isExcludedFromBackup on Documents failed: %@", error.localizedDescription)
    }`;

/**
 * A config plugin that excludes the document directory from iPhone backups at each launch.
 * expo-file-system has no API for this.
 */
export default function withBackupExclusion(config) {
  return withAppDelegate(config, (modConfig) => {
    // Throws if AppDelegate.swift lacks `anchor`.
    const { contents } = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: EXCLUSION_SOURCE,
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions:/,
      offset: 0,
      tag: 'backup-exclusion',
      comment: '//',
    });
    modConfig.modResults.contents = contents;
    return modConfig;
  });
}
