// Imported before firebase-admin, which would otherwise go looking for Google's metadata server.
process.env.METADATA_SERVER_DETECTION = 'none';
