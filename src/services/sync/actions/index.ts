import type { ActionDefinition, ActionDefinitions, ActionInput } from '../actionDefinition';
import { attendanceActions, type AttendanceActionTypes } from './attendanceActions';
import { billingActions, type BillingActionTypes } from './billingActions';
import { ticketActions, type TicketActionTypes } from './ticketActions';

export type ActionTypes = AttendanceActionTypes & BillingActionTypes & TicketActionTypes;
export type ActionKind = keyof ActionTypes;

type AnyActionDefinition = ActionDefinition<unknown, unknown, ActionInput<ActionTypes>>;

const DEFINITIONS: ActionDefinitions<ActionTypes> = {
  ...attendanceActions,
  ...billingActions,
  ...ticketActions,
};

export const ACTION_KINDS = Object.keys(DEFINITIONS) as ActionKind[];

export function getActionDefinition(kind: ActionKind): AnyActionDefinition {
  return DEFINITIONS[kind];
}
