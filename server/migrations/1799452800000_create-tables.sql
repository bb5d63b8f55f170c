-- Up Migration

-- Timestamps are epoch milliseconds, as in the API.

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  provider text NOT NULL,
  subject text NOT NULL,
  last_sequence bigint NOT NULL DEFAULT 0,
  -- The sum of size_bytes over the user's records and files.
  storage_bytes bigint NOT NULL DEFAULT 0,
  UNIQUE (provider, subject)
);

CREATE TABLE records (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE ON UPDATE CASCADE,
  id text COLLATE "C" NOT NULL,
  sequence bigint NOT NULL,
  updated_at bigint NOT NULL,
  deleted_at bigint,
  metadata_json text NOT NULL,
  data_json text,
  size_bytes integer NOT NULL,
  PRIMARY KEY (user_id, sequence)
);

-- One expression instead of (user_id, id). For a user whom the statistics lack, the planner answers
-- `user_id = $1 AND id = ANY($2)` by reading all of that user's rows.
CREATE UNIQUE INDEX records_by_user_and_id ON records ((user_id::text || id));

CREATE INDEX records_to_purge ON records (deleted_at, user_id)
  WHERE deleted_at IS NOT NULL AND data_json IS NOT NULL;

CREATE TABLE files (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE ON UPDATE CASCADE,
  kind text NOT NULL CHECK (kind IN ('backup', 'receipt')),
  id text COLLATE "C" NOT NULL,
  -- created_at cannot order files, because the clocks of instances differ.
  upload_order bigint GENERATED ALWAYS AS IDENTITY,
  created_at bigint NOT NULL,
  size_bytes integer NOT NULL,
  content bytea NOT NULL,
  PRIMARY KEY (user_id, kind, id)
);

-- Unlogged, so that counting a request waits for no disk write. A database crash resets the counts.
-- No foreign key, so that a request that races the deletion of its user does not fail here.
CREATE UNLOGGED TABLE request_counts (
  user_id uuid PRIMARY KEY,
  window_start bigint NOT NULL,
  request_count integer NOT NULL
);

-- Down Migration

DROP TABLE request_counts, files, records, users;
