-- The name of the building at which the member gave `room`. It outlives the building's deletion.
ALTER TABLE help_requests ADD room_origin_name text;
