class Placeholder {
  constructor(name) {
    this.name = name;
  }
}

/**
 * A query that is built and compiled once, for hot paths. `build(db, $, engine)` uses `$.name`
 * for each value. A value that is null or absent is null in `$` too, so `$if($.name, …)` works:
 * each combination compiles separately. Gives `(ctx, values) => rows`.
 */
export function prepared(build) {
  const variants = new Map();
  return async ({ db, engine }, values) => {
    let key = engine.name;
    for (const name in values) if (values[name] != null) key += ` ${name}`;

    let query = variants.get(key);
    if (!query) {
      const $ = new Proxy(values, {
        get: (_, name) => (values[name] == null ? null : new Placeholder(name)),
      });
      query = build(db, $, engine).compile();
      engine.keepPrepared(query.sql);
      variants.set(key, query);
    }
    const parameters = query.parameters.map((parameter) =>
      parameter instanceof Placeholder ? values[parameter.name] : parameter,
    );
    return (await db.executeQuery({ ...query, parameters })).rows;
  };
}
