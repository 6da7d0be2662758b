-- Up Migration

create sequence thread_ranks;

-- A conversation between the academy's director and one driver, or one guardian about one student.
create table threads (
  id uuid primary key default gen_random_uuid(),
  academy_id uuid not null references academies,
  driver_id uuid unique references users on delete cascade,
  student_id uuid references students,
  guardian_id uuid references guardians on delete set null,
  -- Orders the list with no ties. Each message raises it; before the first it is negative.
  rank bigint not null default -nextval('thread_ranks'),
  last_seq int not null default 0,
  director_read_seq int not null default 0,
  driver_read_seq int not null default 0,
  check ((driver_id is null) <> (student_id is null)),
  unique (guardian_id, student_id)
);
create index on threads (academy_id, rank);

-- A driver's thread has the driver's id, so a phone can write to it before it has fetched anything.
create function open_driver_thread() returns trigger language plpgsql as $$
begin
  insert into threads (id, academy_id, driver_id) values (new.id, new.academy_id, new.id);
  return null;
end $$;
create trigger every_driver_has_a_thread after insert on users
  for each row when (new.role = 'driver') execute function open_driver_thread();

create table messages (
  id uuid primary key default gen_random_uuid(),
  thread_id uuid not null references threads on delete cascade,
  -- Counts from 1 with no gaps, under the thread's row lock, so a reader can tell what it missed.
  seq int not null,
  -- A user or a guardian. It outlives an erased guardian, and then names nobody.
  sender_id uuid not null,
  from_director boolean not null,
  client_id text not null,
  text text not null,
  sent_at timestamptz not null,
  -- When the other side's phone showed it, or it went out by text or mail instead.
  announced_at timestamptz,
  unique (thread_id, seq),
  unique (sender_id, client_id)
);
create index on messages (thread_id, seq) where announced_at is null;
