-- Up Migration

-- The copies of one message that staff sent to a group share this id.
ALTER TABLE messages ADD group_message_id uuid;
