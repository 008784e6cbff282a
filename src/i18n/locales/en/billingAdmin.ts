export const billingAdmin = {
  policy: {
    promise: 'Promised to pay by',
    promiseHint: 'Not isolated automatically until this date has passed.',
    exempt: 'Never isolate automatically',
    exemptHint: 'For a clinic, a school or a partner. You can still isolate by hand.',
    states: {
      restorePending: 'Paid. Waiting for the router to restore',
      exempt: 'Exempt: never isolated automatically',
      deferred: 'Promised to pay by {{date}}',
      disabled: 'Turned off for everyone',
      pastGracePeriod: 'An invoice is past its 7 days',
      standard: 'Applies 7 days after the due date',
    },
  },
  isolation: {
    title: 'Automatic isolation',
  },
  errors: {},
};
