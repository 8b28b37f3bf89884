const { withEntitlementsPlist } = require('expo/config-plugins');

/** expo-notifications adds this entitlement even to an app with only local notifications. */
const withoutPush = (config) =>
  withEntitlementsPlist(config, (mod) => {
    mod.modResults['com.apple.developer.usernotifications.time-sensitive'] = true;
    delete mod.modResults['aps-environment'];
    return mod;
  });

/** List this plugin before the libraries' in app.json: the first listed edits each file last. */
module.exports = withoutPush;
