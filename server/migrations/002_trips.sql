-- Up Migration

-- The rules count in epoch milliseconds.
create function epoch_ms(timestamptz) returns float8 language sql stable
  as $$ select round(date_part('epoch', $1) * 1000) $$;
create function from_epoch_ms(float8) returns timestamptz language sql immutable
  as $$ select to_timestamp($1 / 1000) $$;

create table trips (
  -- Points and events refer to this small key. The id is made on the phone.
  key int generated always as identity primary key,
  id uuid not null unique,
  academy_id uuid not null references academies,
  driver_id uuid not null references users,
  route_id uuid references routes,
  kind text not null check (kind in ('service', 'recording')),
  state text not null check (state in ('active', 'ended', 'abandoned')),
  -- The academy's day.
  day date not null,
  -- The route, stops and students as they were when the start arrived.
  plan jsonb not null,
  -- The little of the plan that an ordinary upload reads: each stop's place and radius.
  circles json not null,
  started_at timestamptz not null,
  ended_at timestamptz,
  ended_by text check (ended_by in ('driver', 'director', 'phone', 'server')),
  -- On the server's clock: when the trip stopped being active.
  closed_at timestamptz,
  seats_checked boolean,
  permission_lost boolean not null default false,
  -- Where the phone that now carries the trip began to number its points.
  first_seq int not null default 1,
  -- Counts the director's marks, so that the phone can tell when to fetch them.
  marks_version int not null default 0,
  points_erased boolean not null default false
);
create unique index one_active_trip_per_driver on trips (driver_id) where state = 'active';
create unique index one_active_trip_per_route on trips (route_id, day) where state = 'active';
create index on trips (academy_id, day);
create index on trips (academy_id, started_at, key);
create index on trips (academy_id) where state = 'active';
create index on trips (closed_at) where not points_erased;

-- What every upload rewrites, apart from the trip so that the row stays narrow.
create table tracks (
  trip_key int primary key references trips on delete cascade,
  -- Every change to a trip raises this, and a write goes through only on the revision it read.
  revision int not null default 0,
  highest_seq int not null default 0,
  -- On the server's clock: when the newest point, or else the start, arrived.
  heard_at timestamptz not null,
  -- On the server's clock: when the bus was at its last known position.
  position_at timestamptz,
  -- How far the phone's clock was ahead of the server's when it last said what time it was.
  clock_ahead_ms float8 not null default 0,
  last_point_at timestamptz,
  -- When the last stop was reached or skipped.
  finished_at timestamptz,
  -- The stop detector's state.
  track json not null
) with (fillfactor = 50);

-- A row is 64 bytes with no padding. Two more bytes would cost eight.
create table points (
  trip_key int not null,
  seq int not null,
  recorded_at timestamptz not null,
  lat float8 not null,
  lng float8 not null,
  accuracy_cm smallint not null,
  speed_cmps smallint,
  heading_deg real,
  primary key (trip_key, seq)
);

create table stop_events (
  id bigint generated always as identity,
  trip_key int not null references trips on delete cascade,
  stop_id uuid not null,
  type text not null check (type in ('approaching', 'arrived', 'departed')),
  at timestamptz not null,
  primary key (trip_key, id)
);
create unique index one_approach_per_stop on stop_events (trip_key, stop_id)
  where type = 'approaching';

create table boardings (
  trip_key int not null references trips on delete cascade,
  student_id uuid not null references students,
  stop_id uuid not null,
  status text not null
    check (status in ('expected', 'boarded', 'alighted', 'absent', 'not_boarded')),
  source text not null check (source in ('auto', 'driver')),
  marked_by text check (marked_by in ('driver', 'director')),
  at timestamptz,
  primary key (trip_key, student_id)
);
create index on boardings (student_id, trip_key);

-- Every mark that was accepted. Its id, made by whoever marked, is what makes a repeat harmless.
create table marks (
  trip_key int not null references trips on delete cascade,
  id uuid not null,
  student_id uuid not null references students,
  status text not null,
  user_id uuid not null references users,
  at timestamptz not null,
  primary key (trip_key, id)
);
