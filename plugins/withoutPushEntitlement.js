const { withEntitlementsPlist } = require('expo/config-plugins');

/** expo-notifications adds the push entitlement, which local notifications do not need. */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
};
