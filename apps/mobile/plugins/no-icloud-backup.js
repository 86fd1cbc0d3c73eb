// expo-sqlite keeps its files under Documents, which iOS backs up to iCloud unless the folder is marked otherwise.
const { withAppDelegate } = require('expo/config-plugins');

const LAUNCH = /didFinishLaunchingWithOptions[^{]*\{\n/;
const EXCLUDE = `    var notes = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0].appendingPathComponent("SQLite")
    var noBackup = URLResourceValues()
    noBackup.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: notes, withIntermediateDirectories: true)
    try? notes.setResourceValues(noBackup)

`;

module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (!LAUNCH.test(contents)) throw new Error('AppDelegate.swift has no launch method in which to turn backups off.');
    if (!contents.includes(EXCLUDE)) mod.modResults.contents = contents.replace(LAUNCH, `$&${EXCLUDE}`);
    return mod;
  });
