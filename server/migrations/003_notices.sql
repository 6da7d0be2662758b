-- Up Migration

-- What one guardian is told about one student.
create table notices (
  key bigint generated always as identity primary key,
  -- Goes with every attempt, so that a gateway can drop a repeat.
  id uuid not null default gen_random_uuid(),
  trip_key int not null references trips on delete cascade,
  student_id uuid not null references students,
  guardian_id uuid references guardians on delete set null,
  stop_id uuid not null,
  stop_name text not null,
  direction text not null,
  kind text not null
    check (kind in ('approaching', 'boarded', 'alighted', 'not_boarded', 'correction')),
  -- The boarding status that it reports, and who marked it. An approach has a distance instead.
  status text,
  marked_by text,
  distance_m int,
  -- The time that the text names, set right if the phone's clock was wrong.
  at timestamptz not null,
  -- On the server's clock: past this, the notice says that it is late.
  fresh_until timestamptz not null,
  -- As it was told, without the link.
  text text,

  state text not null
    check (state in ('pending', 'sent', 'failed', 'expired', 'cancelled', 'page_only')),
  -- With more attempts than clear refusals, the guardian may have it whatever the state says.
  attempts int not null default 0,
  refusals int not null default 0,
  due_at timestamptz not null,
  claimed_until timestamptz,
  expires_at timestamptz not null,
  sent_at timestamptz
);
create index on notices (trip_key);
create index on notices (guardian_id, key);
create index notices_due on notices (due_at) where state = 'pending';
create index notices_open on notices (guardian_id)
  where state = 'pending' or claimed_until is not null;

-- Everything else on its way out. A text may hold a PIN, so its row goes once it is settled.
create table texts (
  key bigint generated always as identity primary key,
  id uuid not null default gen_random_uuid(),
  guardian_id uuid references guardians on delete cascade,
  phone text,
  email text,
  recipient text not null generated always as (coalesce(guardian_id::text, phone, email)) stored,
  subject text not null,
  text text not null,

  state text not null default 'pending',
  attempts int not null default 0,
  refusals int not null default 0,
  due_at timestamptz not null,
  claimed_until timestamptz,
  expires_at timestamptz not null,
  sent_at timestamptz
);
create index on texts (due_at);
create index on texts (recipient);

-- How many replies a guardian has sent in the current window, counted across all processes.
create table reply_counts (
  guardian_id uuid primary key references guardians on delete cascade,
  replies int not null,
  resets_at timestamptz not null
);
