export const subscriberImport = {
  errors: {},
};
