-- Up Migration

create table recordings (
  id uuid primary key default gen_random_uuid(),
  -- One for each trip, which is what makes a repeated Save harmless.
  trip_id uuid not null unique references trips (id),
  academy_id uuid not null references academies,
  driver_id uuid not null references users,
  -- A new route has none until it is approved.
  route_id uuid references routes,
  name text not null,
  path_polyline text not null,
  distance_m int not null,
  -- [{name, lat, lng, order}]
  stops jsonb not null,
  state text not null default 'pending' check (state in ('pending', 'approved', 'rejected')),
  created_at timestamptz not null,
  -- The driver has read the director's decision.
  seen boolean not null default false
);
create index on recordings (academy_id) where not seen;
