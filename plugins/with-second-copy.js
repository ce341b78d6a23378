const { withAppDelegate } = require('expo/config-plugins');

const LAUNCH = /didFinishLaunchingWithOptions[^{]*\{\n/;

const EXCLUDE_FOLDER = `    var secondCopy = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("second-copy", isDirectory: true)
    var notBackedUp = URLResourceValues()
    notBackedUp.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: secondCopy, withIntermediateDirectories: true)
    try? secondCopy.setResourceValues(notBackedUp)

`;

/** Keeps the records' second copy out of iCloud backups, which expo-file-system has no call for. */
module.exports = function withSecondCopy(config) {
  return withAppDelegate(config, (ios) => {
    const { contents } = ios.modResults;
    if (contents.includes(EXCLUDE_FOLDER)) return ios;
    if (!LAUNCH.test(contents)) throw new Error('AppDelegate.swift has no didFinishLaunchingWithOptions.');
    const changed = contents.replace(LAUNCH, (launch) => launch + EXCLUDE_FOLDER);
    return { ...ios, modResults: { ...ios.modResults, contents: changed } };
  });
};
