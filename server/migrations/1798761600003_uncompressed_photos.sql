-- Up Migration

-- A JPEG in base64 does not compress, and PostgreSQL's attempt takes most of the time of storing one.
ALTER TABLE photos ALTER row_json SET STORAGE EXTERNAL;
