-- Up Migration

create table alerts (
  id uuid primary key default gen_random_uuid(),
  academy_id uuid not null references academies,
  trip_key int not null references trips on delete cascade,
  kind text not null check (kind in ('not_boarded', 'stop_skipped', 'may_be_aboard')),
  stop_id uuid not null,
  student_ids uuid[] not null,
  created_at timestamptz not null,
  -- When a director's phone showed it, or it went out by text or mail instead.
  announced_at timestamptz,
  resolved_at timestamptz,
  resolved_by uuid references users
);
create index on alerts (trip_key);
create index on alerts (academy_id, created_at) where resolved_at is null;
create index on alerts (created_at) where announced_at is null;
