const { CodeGenerator, withAppDelegate } = require('expo/config-plugins')

const EXCLUDE_DOCUMENTS = `    var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var noBackup = URLResourceValues()
    noBackup.isExcludedFromBackup = true
    try? documents.setResourceValues(noBackup)`

/** iOS has no setting for this, and expo-file-system has no call, so it is done at launch. */
module.exports = config =>
	withAppDelegate(config, delegate => {
		delegate.modResults.contents = CodeGenerator.mergeContents({
			src: delegate.modResults.contents,
			newSrc: EXCLUDE_DOCUMENTS,
			anchor: /return super\.application\(application, didFinishLaunching/,
			offset: 0,
			tag: 'no-backup',
			comment: '//'
		}).contents
		return delegate
	})
