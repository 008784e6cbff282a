import { account } from './account';
import { attendance } from './attendance';
import { billing } from './billing';
import { billingAdmin } from './billingAdmin';
import { common } from './common';
import { dashboard } from './dashboard';
import { notifications } from './notifications';
import { plans } from './plans';
import { routers } from './routers';
import { subscriberImport } from './subscriberImport';
import { subscribers } from './subscribers';
import { sync } from './sync';
import { ticketReport } from './ticketReport';
import { tickets } from './tickets';
import { tracking } from './tracking';

export const en = {
  account,
  attendance,
  billing,
  billingAdmin,
  common,
  dashboard,
  notifications,
  plans,
  routers,
  subscriberImport,
  subscribers,
  sync,
  ticketReport,
  tickets,
  tracking,
  errors: {
    ...account.errors,
    ...attendance.errors,
    ...billing.errors,
    ...billingAdmin.errors,
    ...common.errors,
    ...dashboard.errors,
    ...notifications.errors,
    ...plans.errors,
    ...routers.errors,
    ...subscriberImport.errors,
    ...subscribers.errors,
    ...sync.errors,
    ...ticketReport.errors,
    ...tickets.errors,
    ...tracking.errors,
  },
};
