// Metro bundles all that a library's index names, and Expo's tree shaking would recompile the
// whole app at each build. So these imports, by the folder that makes them, are left empty on the
// web. To use one of these parts, take it off the list.
const unused = {
  '@shopify/flash-list/dist': /^\.\/(benchmark\/|AnimatedFlashList$)/,
  'expo-crypto/build': /^\.\/aes$/,
  'expo-router/build':
    /^\.\/(views\/(use)?Sitemap|layouts\/experimental-stack|standard-navigation|color)$/,
  'react-i18next/dist/es': /^\.\/(Icu)?Trans(WithoutContext)?\.js$/,
  'react-native-web/dist':
    /^\.\/exports\/(CheckBox|PanResponder|Picker|ProgressBar|SectionList|Touchable)$/,
  'react-native-web/dist/vendor/react-native/Animated': /^\.\/components\/AnimatedSectionList$/,
  'uuid/dist/esm-browser': /^\.\/v[^4].*\.js$/,
};

const folderOf = (file) => file.replaceAll('\\', '/').match(/.*\/node_modules\/(.*)\//)?.[1];

exports.isUnusedOnWeb = (importer, name) => unused[folderOf(importer)]?.test(name) ?? false;
