const never = (name, from, to) => ({
  name,
  severity: 'error',
  from: { path: from, pathNot: '\\.(test|stories)\\.tsx?$' },
  to: typeof to === 'string' ? { path: to } : to,
});

module.exports = {
  forbidden: [
    { name: 'no-circles', severity: 'error', from: {}, to: { circular: true } },
    never(
      'nothing-shipped-uses-tooling',
      '^(App|Data|packages)/',
      '^(dev|test|bench)/',
    ),
    never('no-story-ships', '^App/', '\\.stories\\.tsx$'),
    never('data-stands-alone', '^Data/', '^(App|packages)/'),
    never('data-does-no-io', '^Data/', { dependencyTypes: ['core'] }),
    never('app-knows-no-server', '^App/', '^packages/'),
    never('server-knows-no-app', '^packages/', '^App/'),
    never('app-knows-no-entry', '^App/app/', '^App/(native/|web/|index)'),
    never('phone-knows-no-browser', '^App/(native/|index)', '^App/web/'),
    never('browser-knows-no-phone', '^App/web/', '^App/native/'),
    never(
      'only-the-root-knows-navigation',
      '^App/app/(?!navigation/|App\\.tsx)',
      '^App/app/navigation/',
    ),
    never(
      'shared-code-knows-no-feature',
      '^App/app/(components|data|device|hooks|locales)/',
      '^App/app/features/',
    ),
    never(
      'public-pages-know-no-staff-code',
      '^App/web/shop/',
      '^(App/(?!web/(shop/|bundling)|app/palette)|Data/lib/(api|commands)\\.ts)',
    ),
    never('data-layer-knows-no-ui', '^App/app/data/', '^App/app/components/'),
    never('our-imports-resolve', '', {
      couldNotResolve: true,
      path: '^(@app/|@unbolt/|\\.)',
    }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: {
      path: '^(App/(android|ios|web/dist)|packages/[^/]+/(dist|build))/',
    },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.base.json' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
};
