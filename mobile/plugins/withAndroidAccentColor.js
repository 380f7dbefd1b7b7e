const { AndroidConfig, withAndroidColors, withAndroidColorsNight, withAndroidStyles } = require('expo/config-plugins');

const { Colors, Styles } = AndroidConfig;

function createColorMod(value) {
  return (config) => {
    config.modResults = Colors.assignColorValue(config.modResults, { name: 'colorAccent', value });
    return config;
  };
}

function assignThemeAccent(config) {
  config.modResults = Styles.assignStylesValue(config.modResults, {
    add: true,
    parent: Styles.getAppThemeGroup(),
    name: 'colorAccent',
    value: '@color/colorAccent',
  });
  return config;
}

/** Colours Android's alerts and date and time dialogs, which are otherwise AppCompat's teal. */
module.exports = function withAndroidAccentColor(config, { light, dark }) {
  const lightConfig = withAndroidColors(config, createColorMod(light));
  const darkConfig = withAndroidColorsNight(lightConfig, createColorMod(dark));
  return withAndroidStyles(darkConfig, assignThemeAccent);
};
