-- Up Migration

-- What an adapter keeps between runs, such as the size of each list and the dates on which details were read.
CREATE TABLE source_states (
  source text PRIMARY KEY,
  state jsonb NOT NULL
);

-- Down Migration

DROP TABLE source_states;
