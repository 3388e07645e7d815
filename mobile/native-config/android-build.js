const { withAppBuildGradle, withGradleProperties } = require('expo/config-plugins');

// Android caps AsyncStorage at 6 MB, which a long Saved list outgrows.
const withRoomForOfflineData = (config) =>
  withGradleProperties(config, (gradle) => {
    const key = 'AsyncStorage_db_size_in_MB';
    gradle.modResults = gradle.modResults.filter((entry) => entry.key !== key);
    gradle.modResults.push({ type: 'property', key, value: '100' });
    return gradle;
  });

// Expo's template signs a release with the debug key, which everyone has.
const ownSigning = `
android {
    signingConfigs {
        upload {
            if (findProperty('GOODWORD_KEYSTORE')) {
                storeFile file(findProperty('GOODWORD_KEYSTORE'))
                storePassword findProperty('GOODWORD_KEYSTORE_PASSWORD')
                keyAlias findProperty('GOODWORD_KEY_ALIAS')
                keyPassword findProperty('GOODWORD_KEY_PASSWORD')
            }
        }
    }
    buildTypes {
        release {
            signingConfig signingConfigs.upload
        }
    }
}

gradle.taskGraph.whenReady { graph ->
    def isRelease = graph.allTasks.any { it.project == project && it.name ==~ /(package|sign)Release(Bundle)?/ }
    def hasKey = android.buildTypes.release.signingConfig?.storeFile || findProperty('android.injected.signing.store.file')
    if (isRelease && !hasKey) {
        throw new GradleException('A release needs your own key. Set GOODWORD_KEYSTORE: see docs/building-for-phones.md.')
    }
}
`;

const withOwnSigning = (config) =>
  withAppBuildGradle(config, (gradle) => {
    if (!gradle.modResults.contents.includes(ownSigning)) gradle.modResults.contents += ownSigning;
    return gradle;
  });

module.exports = (config) => withOwnSigning(withRoomForOfflineData(config));
