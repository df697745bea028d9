module.exports = {
  forbidden: [
    {
      name: 'no-folder-cycle',
      comment: 'Imports run one way between folders. Move what both need into a folder below them.',
      severity: 'error',
      scope: 'folder',
      from: {},
      to: { circular: true },
    },
    {
      name: 'plumbing-knows-no-subject',
      severity: 'error',
      from: { path: '^server/(?!subjects|cli|local)[^/]+/' },
      to: { path: '^server/subjects/' },
    },
    {
      name: 'only-commands-assemble',
      comment: 'The files directly in server/ put the folders together, so only the commands may import them.',
      severity: 'error',
      from: { path: '^server/(?!cli|local)[^/]+/' },
      to: { path: '^server/[^/]+$' },
    },
  ],
  options: {
    includeOnly: '^(server|src/utils)/',
    exclude: '\\.test\\.tsx?$|^server/testing/',
    tsPreCompilationDeps: true,
  },
};
