// A month of a large firm is read from this index alone: its trips' rows are ten times as wide.
export const reports: string = `
  create index trip_figures on trips (company_id, finished_at)
    include (driver_id, customer_id, bill_to_id, state, scheduled_at, arrived_at, started_at, distance_km, fare, payment)
    where finished_at is not null;
`;
