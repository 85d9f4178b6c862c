-- Up Migration

ALTER TABLE users
  -- The purchasedAt from which billing_day was read.
  ADD COLUMN purchased_at timestamptz,
  -- When a new subscription last restarted the paid period. Earlier paid usage does not count.
  ADD COLUMN period_restarted_at timestamptz;

ALTER TABLE card_usage
  ADD COLUMN charged_at timestamptz NOT NULL DEFAULT now(),
  -- Covers the request fields that select the cards. NULL in rows older than this column.
  ADD COLUMN options_hmac text;

-- Existing rows get the latest instant of their date in any time zone. An earlier one could precede
-- the purchase that they belong to, which would then count as new.
UPDATE card_usage
SET charged_at = least(now(), (charged_on + interval '36 hours') AT TIME ZONE 'UTC');

DROP INDEX card_usage_user_id_charged_on_tier_card_count_idx;
CREATE INDEX ON card_usage (user_id, charged_on, tier) INCLUDE (card_count, charged_at);

-- Lets a client repeat a DELETE /account whose response was lost. A row names no user.
CREATE TABLE account_deletions (
  token_hash text PRIMARY KEY,
  expires_at timestamptz NOT NULL
);

-- Down Migration

DROP TABLE account_deletions;
ALTER TABLE card_usage DROP COLUMN charged_at, DROP COLUMN options_hmac;
CREATE INDEX ON card_usage (user_id, charged_on, tier) INCLUDE (card_count);
ALTER TABLE users DROP COLUMN purchased_at, DROP COLUMN period_restarted_at;
