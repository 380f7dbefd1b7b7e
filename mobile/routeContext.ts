/** Metro expands `require.context` when it bundles. Jest cannot, so a test replaces this module. */
export const routeContext = require.context('./app');
