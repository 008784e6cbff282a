export const ticketReport = {
  errors: {},
};
