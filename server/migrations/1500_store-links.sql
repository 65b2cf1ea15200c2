-- Up Migration

ALTER TABLE district ADD app_store_url text, ADD play_store_url text;
