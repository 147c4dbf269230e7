const mend = (table: string, column: string): string => `
update ${table} set ${column} = least(greatest(${column}, '1900-01-01Z'), '9999-12-31 23:59:59Z')
where ${column} not between '1900-01-01Z' and '9999-12-31 23:59:59.999Z';`;

// Release 1.0.0 stored instants that the API cannot write, and every list that held one failed.
export default [mend('news', 'publish_at'), mend('notices', 'starts_at'), mend('notices', 'ends_at')].join(
  '',
);
