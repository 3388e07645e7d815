// Metro bundles all that a library's index names, and Expo's tree shaking would recompile the
// whole app at each build. So these imports, by the folder that makes them, are left empty on the
// web. To use one of these parts, take it off the list.
const unused = {
  '@shopify/flash-list/dist': /^\.\/(benchmark\/|AnimatedFlashList$)/,
  'expo-crypto/build': /^\.\/aes$/,
  'expo-router/build':
    /^\.\/(views\/(use)?Sitemap|layouts\/experimental-stack|standard-navigation|color)$/,
  'expo-router/build/react-navigation/elements': /^\.\/Header\/Header$/,
  'expo-router/build/react-navigation/native': /^\.\/(NavigationContainer|createStaticNavigation)$/,
  'react-i18next/dist/es': /^\.\/(Icu)?Trans(WithoutContext)?\.js$/,
  // Our own code imports these by their paths, and so still gets them, but without `className`.
  'react-native-web/dist':
    /^\.\/exports\/(CheckBox|PanResponder|Picker|ProgressBar|(Flat|Section|Virtualized)List|Touchable)$/,
  'react-native-web/dist/vendor/react-native/Animated':
    /^\.\/components\/Animated(Flat|Section)List$/,
  'uuid/dist/esm-browser': /^\.\/v[^4].*\.js$/,
};

const folderOf = (file) => file.replaceAll('\\', '/').match(/.*\/node_modules\/(.*)\//)?.[1];

exports.isUnusedOnWeb = (importer, name) => unused[folderOf(importer)]?.test(name) ?? false;
