// JavaScript, because Expo loads a local config plugin with Node's own require.
const { withAndroidManifest, withGradleProperties } = require('expo/config-plugins');

const STORAGE_SIZE = 'AsyncStorage_db_size_in_MB';

function viewIntent(scheme) {
  return {
    action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
    data: [{ $: { 'android:scheme': scheme } }],
  };
}

/** Android hides the mail app and the dialer from an app that has not declared them. */
function withMailAndPhone(config) {
  return withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    const declared = JSON.stringify(manifest.queries);
    const missing = ['mailto', 'tel'].filter((scheme) => !declared.includes(`"${scheme}"`));
    manifest.queries[0].intent.push(...missing.map(viewIntent));
    return mod;
  });
}

/** The default of 6 MB holds only a few thousand estimates. */
function withRoomForTheArchive(config) {
  return withGradleProperties(config, (mod) => {
    const others = mod.modResults.filter((entry) => entry.key !== STORAGE_SIZE);
    mod.modResults = [...others, { type: 'property', key: STORAGE_SIZE, value: '64' }];
    return mod;
  });
}

module.exports = (config) => withRoomForTheArchive(withMailAndPhone(config));
