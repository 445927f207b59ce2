/** The options of a route that needs no sign-in. `schema` has its `body`, `params` or `querystring`. */
export const publicRoute = (summary, schema) => ({
  config: { public: true },
  schema: { summary, ...schema, security: [] },
});
