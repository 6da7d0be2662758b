-- Up Migration

create table notices (
  key bigint generated always as identity primary key,
  -- Goes with every attempt, so that a gateway can drop a repeat.
  id uuid not null default gen_random_uuid(),
  trip_key int not null references trips on delete cascade,
  student_id uuid not null references students,
  guardian_id uuid references guardians on delete set null,
  stop_id uuid not null,
  kind text not null
    check (kind in ('approaching', 'boarded', 'alighted', 'not_boarded', 'correction')),
  state text not null
    check (state in ('pending', 'sent', 'failed', 'expired', 'cancelled', 'page_only'))
);
create index on notices (trip_key);
