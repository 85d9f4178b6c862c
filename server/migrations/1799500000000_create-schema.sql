-- Up Migration

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  -- Day of the month on which a paid period starts. NULL until the first paid charge.
  billing_day smallint CHECK (billing_day BETWEEN 1 AND 31),
  created_at timestamptz NOT NULL DEFAULT now()
);

-- Keyed by email because the user row is created only after verification.
CREATE TABLE login_codes (
  email text PRIMARY KEY,
  code_hmac text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  token_hash text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);

CREATE INDEX ON sessions (user_id);
CREATE INDEX ON sessions (expires_at);

-- One row per charged generation request.
CREATE TABLE card_usage (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  request_id uuid NOT NULL,
  prompt_hmac text NOT NULL,
  tier text NOT NULL CHECK (tier IN ('free', 'pro')),
  card_count smallint NOT NULL CHECK (card_count > 0),
  -- The server's clock, as a date in the user's time zone.
  charged_on date NOT NULL,
  delivery_count smallint NOT NULL DEFAULT 1,
  PRIMARY KEY (user_id, request_id)
);

-- Covers the quota query, which then needs only an index-only scan.
CREATE INDEX ON card_usage (user_id, charged_on, tier) INCLUDE (card_count);

-- rate-limiter-flexible defines these columns and their order. expire is in epoch milliseconds.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

-- Down Migration

DROP TABLE rate_limits, card_usage, sessions, login_codes, users;
