export const billingAdmin = {
  errors: {},
};
