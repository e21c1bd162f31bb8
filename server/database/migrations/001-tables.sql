-- Clocks can tie or disagree, so whatever needs an order takes its `seq` from here.
CREATE SEQUENCE event_order;

CREATE TABLE users (
  id uuid PRIMARY KEY,
  "authId" uuid NOT NULL,
  email text UNIQUE,
  "displayName" text,
  "avatarColor" text NOT NULL,
  timezone text NOT NULL,
  "notifyAssign" boolean NOT NULL DEFAULT true,
  "notifyMonthEnd" boolean NOT NULL DEFAULT true,
  "pushToken" text,
  "createdAt" timestamptz NOT NULL,
  -- A deleted account keeps its row, emptied, for the boards that it is on.
  "deletedAt" timestamptz,
  CHECK ((email IS NULL) = ("deletedAt" IS NOT NULL)),
  -- Unique by hash, as a token can be longer than a B-tree allows.
  EXCLUDE USING hash ("pushToken" WITH =)
);

CREATE TABLE sessions (
  "tokenHash" text PRIMARY KEY,
  "userId" uuid NOT NULL REFERENCES users,
  "lastUsedAt" timestamptz NOT NULL
);
CREATE INDEX sessions_by_user ON sessions ("userId");

CREATE TABLE sign_in_codes (
  "emailHash" text PRIMARY KEY,
  "codeHash" text NOT NULL,
  "wrongTries" integer NOT NULL DEFAULT 0,
  "expiresAt" timestamptz NOT NULL
);

-- In the shape that rate-limiter-flexible expects.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

-- One for each group and each user, under the same id. Every write in a space locks this row first.
CREATE TABLE spaces (
  id uuid PRIMARY KEY,
  revision bigint NOT NULL DEFAULT 0,
  stars integer NOT NULL DEFAULT 0,
  completed integer NOT NULL DEFAULT 0
) WITH (fillfactor = 70);

CREATE TABLE groups (
  id uuid PRIMARY KEY REFERENCES spaces ON DELETE CASCADE,
  name text NOT NULL,
  emoji text NOT NULL,
  "inviteCode" text NOT NULL CONSTRAINT one_group_per_code UNIQUE,
  timezone text NOT NULL,
  "createdBy" uuid NOT NULL REFERENCES users,
  "createdAt" timestamptz NOT NULL,
  "firstMonth" text NOT NULL,
  -- The earliest month that is not closed.
  "openMonth" text NOT NULL,
  -- Earlier days have been searched for achievements.
  "reviewedOn" date NOT NULL
);

CREATE TABLE memberships (
  "groupId" uuid REFERENCES groups ON DELETE CASCADE,
  "userId" uuid REFERENCES users,
  role text NOT NULL CHECK (role IN ('admin', 'member')),
  active boolean NOT NULL DEFAULT true,
  "joinedAt" timestamptz NOT NULL,
  "joinedMonth" text NOT NULL,
  -- The months at whose end they were a member, in stays that are over.
  "earlierMonths" text[] NOT NULL DEFAULT '{}',
  -- The invite code that was current when they were removed.
  "blockedCode" text,
  seq bigint NOT NULL DEFAULT nextval('event_order'),
  PRIMARY KEY ("groupId", "userId")
);
CREATE INDEX memberships_by_user ON memberships ("userId");

CREATE TABLE tasks (
  id uuid PRIMARY KEY,
  "groupId" uuid,
  "ownerId" uuid NOT NULL REFERENCES users,
  "spaceId" uuid NOT NULL GENERATED ALWAYS AS (coalesce("groupId", "ownerId")) STORED
    REFERENCES spaces ON DELETE CASCADE,
  "assigneeId" uuid REFERENCES users,
  title text NOT NULL,
  notes text NOT NULL DEFAULT '',
  stars integer NOT NULL DEFAULT 1 CHECK (stars BETWEEN 1 AND 5),
  "dueDate" date,
  repeat text NOT NULL DEFAULT 'none' CHECK (repeat IN ('none', 'daily', 'weekly', 'monthly')),
  "repeatDays" integer[] NOT NULL DEFAULT '{}',
  rotation jsonb,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'done', 'archived')),
  "habitTemplateId" text,
  "createdAt" timestamptz NOT NULL,
  "updatedAt" timestamptz NOT NULL,
  "createdOn" date NOT NULL,
  "scheduledOn" date NOT NULL,
  "doneOn" date,
  handovers integer NOT NULL DEFAULT 0,
  "recentCompletions" json NOT NULL DEFAULT '[]',
  "lastDoneOn" json NOT NULL DEFAULT '{}',
  seq bigint NOT NULL DEFAULT nextval('event_order'),
  CHECK (status = 'archived' OR (status = 'done') = ("doneOn" IS NOT NULL)),
  CHECK (repeat = 'none' OR status <> 'done'),
  CHECK (repeat <> 'none' OR rotation IS NULL),
  CHECK (repeat <> 'weekly' OR cardinality("repeatDays") > 0)
) WITH (fillfactor = 85);
CREATE INDEX tasks_by_space ON tasks ("spaceId", status, "doneOn");

CREATE TABLE completions (
  id uuid PRIMARY KEY,
  "taskId" uuid NOT NULL REFERENCES tasks ON DELETE CASCADE,
  "userId" uuid NOT NULL REFERENCES users,
  "groupId" uuid,
  "spaceId" uuid NOT NULL GENERATED ALWAYS AS (coalesce("groupId", "userId")) STORED,
  stars integer NOT NULL CHECK (stars BETWEEN 1 AND 5),
  "occurrenceDate" date NOT NULL,
  -- The space's day when it was made, which fixes its month.
  day date NOT NULL,
  "completedAt" timestamptz NOT NULL,
  undone boolean NOT NULL DEFAULT false,
  -- Whose turn it was, and the task's count of handovers once the turn had passed.
  "holderId" uuid,
  handovers integer NOT NULL DEFAULT 0,
  seq bigint NOT NULL DEFAULT nextval('event_order')
);
CREATE UNIQUE INDEX one_completion_per_occurrence ON completions ("taskId", "occurrenceDate")
  WHERE NOT undone;
-- Undone rows are indexed too, under a null that clashes with nothing, for the cascade from tasks.
CREATE UNIQUE INDEX one_completion_per_day ON completions ("taskId", day, nullif(undone, true));
CREATE INDEX completions_by_space ON completions ("spaceId", day, seq) WHERE NOT undone;

CREATE TABLE assignments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  "taskId" uuid NOT NULL REFERENCES tasks ON DELETE CASCADE,
  "byId" uuid NOT NULL REFERENCES users,
  "toId" uuid REFERENCES users,
  reason text NOT NULL CHECK (reason IN ('assigned', 'turn', 'left')),
  "completionId" uuid,
  "assignedAt" timestamptz NOT NULL,
  seq bigint NOT NULL DEFAULT nextval('event_order')
);
CREATE INDEX assignments_by_task ON assignments ("taskId", seq);

CREATE TABLE monthly_totals (
  "spaceId" uuid REFERENCES spaces ON DELETE CASCADE,
  month text,
  "userId" uuid REFERENCES users,
  stars integer NOT NULL,
  completed integer NOT NULL,
  PRIMARY KEY ("spaceId", month, "userId")
);

CREATE TABLE monthly_prizes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  "groupId" uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
  month text NOT NULL,
  prize text,
  "goalStars" integer,
  "winnerIds" uuid[] NOT NULL DEFAULT '{}',
  "winningStars" integer NOT NULL DEFAULT 0,
  "closedAt" timestamptz,
  UNIQUE ("groupId", month)
);

CREATE TABLE achievements (
  "groupId" uuid REFERENCES groups ON DELETE CASCADE,
  "achievementId" text,
  seq bigint NOT NULL DEFAULT nextval('event_order'),
  PRIMARY KEY ("groupId", "achievementId")
);

CREATE TABLE seen_celebrations (
  "groupId" uuid REFERENCES groups ON DELETE CASCADE,
  "userId" uuid REFERENCES users,
  key text,
  PRIMARY KEY ("groupId", "userId", key)
);

CREATE TABLE notices (
  id uuid PRIMARY KEY,
  "userId" uuid NOT NULL REFERENCES users,
  "groupId" uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('assignment', 'monthEnd')),
  reason text NOT NULL,
  "taskId" uuid,
  "completionId" uuid,
  month text,
  "personIds" uuid[] NOT NULL,
  details jsonb NOT NULL,
  read boolean NOT NULL DEFAULT false,
  "createdAt" timestamptz NOT NULL,
  seq bigint NOT NULL DEFAULT nextval('event_order')
);
CREATE INDEX notices_by_user ON notices ("userId", seq);
CREATE INDEX notices_by_group ON notices ("groupId", "completionId");
