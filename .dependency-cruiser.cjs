const TESTS = '\\.test\\.tsx?$';

/** The pure rules: no database, model, clock or request reaches them. */
const RULES =
  '^server/src/((library|hints)/rules|patient/(disclose|speak|guard)|marking/(mark|scores|competencies/.*)|history/insights)\\.ts$';

const forbid = (name, from, to) => ({
  name,
  severity: 'error',
  from: { pathNot: TESTS, ...from },
  to,
});

module.exports = {
  forbidden: [
    forbid('app-is-a-client', { path: '^app/' }, { path: '^(server|content)/' }),
    forbid('server-needs-no-app', { path: '^server/' }, { path: '^app/' }),
    forbid('contract-stands-alone', { path: '^contract/' }, { path: '^(app|server)/' }),
    forbid(
      'marking-never-sees-hints',
      { path: '^server/src/marking/' },
      { path: '^server/src/(hints|attempts|db)/', reachable: true },
    ),
    forbid(
      'rules-are-pure',
      { path: RULES },
      { path: '^server/src/(db|http|jobs|models)/', reachable: true },
    ),
    forbid(
      'only-the-app-imports-routes',
      { path: '^server/src/', pathNot: `${TESTS}|http/app\\.ts$|routes\\.ts$` },
      { path: 'routes\\.ts$' },
    ),
    forbid(
      'services-know-no-screens',
      { path: '^app/src/services/' },
      { path: '^app/src/(store|screens|components|navigation)/' },
    ),
    forbid(
      'stores-know-no-screens',
      { path: '^app/src/store/' },
      { path: '^app/src/(screens|components)/' },
    ),
    forbid('no-cycles', {}, { circular: true }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '/dist/|node_modules' },
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'default'] },
  },
};
