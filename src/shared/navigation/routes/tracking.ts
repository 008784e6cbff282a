export type TrackingRoutes = {
  StaffTrail: { userId: string; date?: string };
};
