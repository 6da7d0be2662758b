-- Up Migration

create table academies (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  timezone text not null
);

create table users (
  id uuid primary key default gen_random_uuid(),
  academy_id uuid not null references academies,
  role text not null check (role in ('driver', 'director')),
  phone text not null,
  email text,
  display_name text not null,
  language text not null default 'ko' check (language in ('ko', 'en')),
  pin_hash text not null,
  -- Cleared by the first sign-in: only an unused PIN expires.
  pin_expires_at timestamptz,
  disclosure_agreed_at timestamptz,
  deactivated_at timestamptz,
  unique (academy_id, phone)
);
-- A driver who has left one academy can join another.
create unique index one_account_per_phone on users (phone) where deactivated_at is null;

-- Kept by number, not by account, so that an unknown number locks exactly like a known one.
create table sign_in_failures (
  phone text primary key,
  failures int not null,
  locked_until timestamptz,
  last_at timestamptz not null
);

-- A session is revoked by deleting its row.
create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  -- Counts refresh tokens. Those before the newest one that the phone has used are void.
  generation int not null default 0,
  expires_at timestamptz not null
);
create index on sessions (user_id);

create table routes (
  id uuid primary key default gen_random_uuid(),
  academy_id uuid not null references academies,
  -- Shown in the route's coloured circle.
  number int not null,
  name text not null,
  direction text not null check (direction in ('pickup', 'dropoff')),
  planned_start time not null,
  weekdays smallint[] not null,
  driver_id uuid not null references users,
  path_polyline text,
  version int not null default 1,
  unique (academy_id, number)
);
create index on routes (driver_id);

create table stops (
  id uuid primary key default gen_random_uuid(),
  route_id uuid not null references routes,
  position int not null,
  name text not null,
  lat float8 not null,
  lng float8 not null,
  radius_m int not null,
  unique (route_id, id),
  unique (route_id, position) deferrable initially deferred
);

create table students (
  id uuid primary key default gen_random_uuid(),
  academy_id uuid not null references academies,
  -- Code point order is 가나다 order, which some servers' locales get wrong.
  name text collate "C" not null,
  -- The academy's day on which the student stays home.
  absent_on date,
  -- The row stays, since past trips name the student.
  removed_at timestamptz
);
create index on students (academy_id, name, id);

create table rides (
  student_id uuid not null references students,
  route_id uuid not null,
  stop_id uuid not null,
  primary key (student_id, route_id),
  foreign key (route_id, stop_id) references stops (route_id, id)
);
create index on rides (route_id, stop_id);

create table guardians (
  id uuid primary key default gen_random_uuid(),
  academy_id uuid not null references academies,
  phone text,
  email text,
  language text not null default 'ko' check (language in ('ko', 'en')),
  -- 122 random bits in 22 characters. Setting it to its default revokes the old link.
  link_token text not null unique
    default translate(encode(uuid_send(gen_random_uuid()), 'base64'), '+/=', '-_'),
  check (phone is not null or email is not null),
  unique (academy_id, phone)
);
create unique index on guardians (academy_id, email) where phone is null;

create table guardianships (
  student_id uuid not null references students,
  guardian_id uuid not null references guardians on delete cascade,
  primary key (student_id, guardian_id)
);
create index on guardianships (guardian_id);
